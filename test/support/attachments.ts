import fs from "node:fs";
import path from "node:path";

import { writeEntitlement } from "@/database/preferenceRepository";
import type { AttachmentFile, AttachmentType } from "@/domain/attachment";
import { PRODUCT_IDS } from "@/domain/subscription";

import { createMediaFile } from "./builders";
import { launchServices, type TestContext, type TestDevice } from "./testDevice";

/** Launches the services with a subscription in the store and in the stored entitlement. */
export async function launchAsMember(): Promise<TestContext> {
  const context = await launchServices();
  const { expiresAt } = context.billing.startSubscription();
  const lastCheckedAt = context.clock.now().toISOString();
  await context.database.write((sql) =>
    writeEntitlement(sql, {
      isMember: true,
      productId: PRODUCT_IDS.monthly,
      expiresAt,
      lastCheckedAt,
    }),
  );
  return context;
}

const FILE_DETAILS = {
  photo: {},
  audio: { fileName: "Voice note 2027-01-11.m4a", mimeType: "audio/mp4", durationSec: 121 },
  video: { fileName: "Beach.mp4", mimeType: "video/mp4", durationSec: 12 },
  file: { fileName: "Lease.pdf", mimeType: "application/pdf" },
};

export function createMediaFiles(
  context: TestContext,
  types: AttachmentType[],
): Promise<AttachmentFile[]> {
  return Promise.all(
    types.map((type) => createMediaFile(context, { type, ...FILE_DETAILS[type] })),
  );
}

/** Returns the relative path of every file below one of the device's directories. */
export function listFiles(device: TestDevice, directoryName: "documents" | "cache"): string[] {
  const directory = path.join(device.rootDirectory, directoryName);
  if (!fs.existsSync(directory)) return [];
  return [...fs.readdirSync(directory, { recursive: true, encoding: "utf8" })].filter((entry) =>
    fs.statSync(path.join(directory, entry)).isFile(),
  );
}
