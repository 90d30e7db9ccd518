import { AppError } from "@/domain/errors";
import { RESERVED_STORAGE_BYTES } from "@/domain/limits";

import type { ServiceContext } from "../context";

/** Throws `STORAGE_FULL` unless `requiredBytes` fit beside the reserve. */
export async function assertFreeSpace(context: ServiceContext, requiredBytes = 0): Promise<void> {
  const availableBytes = await context.fileSystem.getAvailableBytes();
  if (availableBytes < requiredBytes + RESERVED_STORAGE_BYTES) {
    throw new AppError(
      "STORAGE_FULL",
      `availableBytes ${availableBytes} is less than requiredBytes ${requiredBytes} plus RESERVED_STORAGE_BYTES ${RESERVED_STORAGE_BYTES}`,
    );
  }
}
