import type { WebDavLogin } from "@/domain/cloud/webDavLogin";
import { AppError } from "@/domain/errors";

import { createWebDavClient } from "./webDavClient";
import type { ServiceContext } from "../../context";

/** Tries every method that a backup uses, because some servers list files and refuse writes. */
export async function probeServer(context: ServiceContext, login: WebDavLogin): Promise<void> {
  const client = createWebDavClient(context, login);
  const content = context.generateId();
  const name = `connection-test-${content}.txt`;
  let storedName = `${name}.tmp`;

  await client.listFiles();
  await client.ensureCollection();
  await client.writeText(storedName, content);
  try {
    await client.moveFile(storedName, name);
    storedName = name;
    if ((await client.readText(name)) !== content) {
      throw new AppError("WEBDAV_UNSUPPORTED", `GET ${name} did not return the content of the PUT`);
    }
  } finally {
    await client.removeFile(storedName);
  }
}
