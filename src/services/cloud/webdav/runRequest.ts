import { AppError } from "@/domain/errors";
import { throwIfCancelled } from "@/domain/progress";
import type { Network } from "@/platform/cloud/types";

import { createTransportError } from "./webDavErrors";

type Request<Result> = (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>;

/**
 * Runs `request`, and aborts it when `signal` does or after `timeoutMs` without a call to
 * `resetTimeout`. Every failure rejects with an `AppError`.
 */
export async function runRequest<Result>(
  network: Network,
  { signal, timeoutMs }: { signal: AbortSignal | undefined; timeoutMs: number },
  request: Request<Result>,
): Promise<Result> {
  throwIfCancelled(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  // A native request that is aborted at the wrong moment may never settle.
  const abortPromise = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", reject);
  });
  let timer = setTimeout(abortRequest, timeoutMs);

  function resetTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  }

  signal?.addEventListener("abort", abortRequest);
  try {
    return await Promise.race([request(controller.signal, resetTimeout), abortPromise]);
  } catch (error) {
    throwIfCancelled(signal);
    if (controller.signal.aborted) {
      throw new AppError("WEBDAV_TIMEOUT", `No progress within timeoutMs ${timeoutMs}`);
    }
    throw createTransportError(error, await network.getConnectionType());
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}
