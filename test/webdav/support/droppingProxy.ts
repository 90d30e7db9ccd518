import { once } from "node:events";
import net from "node:net";

import { registerCleanup } from "../../support/cleanup";

/**
 * Forwards to `serverPort`, and cuts the first `dropCount` connections that send more than
 * `maxBytes`. Returns its own port.
 */
export async function startDroppingProxy(
  serverPort: number,
  { maxBytes, dropCount }: { maxBytes: number; dropCount: number },
): Promise<number> {
  const sockets = new Set<net.Socket>();
  let remainingDropCount = dropCount;

  const proxy = net.createServer((client) => {
    const upstream = net.connect(serverPort, "127.0.0.1");
    let receivedBytes = 0;
    sockets.add(client).add(upstream);
    client.on("data", (chunk) => {
      receivedBytes += chunk.length;
      if (receivedBytes > maxBytes && remainingDropCount > 0) {
        remainingDropCount -= 1;
        client.destroy();
      } else {
        upstream.write(chunk);
      }
    });
    upstream.pipe(client);
    client.on("close", () => upstream.end());
    client.on("error", () => upstream.destroy());
    upstream.on("error", () => client.destroy());
  });

  await once(proxy.listen(0, "127.0.0.1"), "listening");
  registerCleanup(async () => {
    sockets.forEach((socket) => socket.destroy());
    await once(proxy.close(), "close");
  });
  return (proxy.address() as net.AddressInfo).port;
}
