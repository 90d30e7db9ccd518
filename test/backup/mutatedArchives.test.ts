import fc from "fast-check";

import { AppError } from "@/domain/errors";

import { exportZip, readJournal, restoreZip, seedJournal } from "../support/backup";
import { launchServices } from "../support/testDevice";

interface Mutation {
  type: "flipBit" | "truncate" | "deleteRange" | "insertZeros" | "zeroRange";
  offset: number;
  amount: number;
}

function applyMutation(zip: Uint8Array, { type, offset, amount }: Mutation): Uint8Array {
  const bytes = Buffer.from(zip);
  const head = bytes.subarray(0, offset);
  switch (type) {
    case "flipBit":
      return bytes.fill(bytes.readUInt8(offset) ^ (1 << (amount % 8)), offset, offset + 1);
    case "truncate":
      return head;
    case "deleteRange":
      return Buffer.concat([head, bytes.subarray(offset + amount)]);
    case "insertZeros":
      return Buffer.concat([head, Buffer.alloc(amount), bytes.subarray(offset)]);
    case "zeroRange":
      return bytes.fill(0, offset, Math.min(offset + amount, bytes.length));
  }
}

test("a mutated archive restores identically, or is refused with the journal unchanged", async () => {
  const source = await launchServices();
  await seedJournal(source, "backup");
  const zip = await exportZip(source);
  const backupJournal = await readJournal(source);
  const context = await launchServices();
  await seedJournal(context, "current");
  const currentZip = await exportZip(context);
  const currentJournal = await readJournal(context);
  const outcomes = new Set<string>();

  // No checksum covers the central directory, so half of the mutations go there.
  const directoryOffset = Buffer.from(zip).indexOf("PK\x01\x02");
  const mutation = fc.record<Mutation>({
    type: fc.constantFrom(
      "flipBit",
      "flipBit",
      "truncate",
      "deleteRange",
      "insertZeros",
      "zeroRange",
    ),
    offset: fc.oneof(
      fc.noBias(fc.integer({ min: 0, max: directoryOffset })),
      fc.noBias(fc.integer({ min: directoryOffset, max: zip.length - 1 })),
    ),
    amount: fc.integer({ min: 1, max: 80 }),
  });

  await fc.assert(
    fc.asyncProperty(mutation, async (value) => {
      const [result] = await Promise.allSettled([restoreZip(context, applyMutation(zip, value))]);
      const journal = await readJournal(context);
      outcomes.add(result.status);

      if (result.status === "rejected") {
        expect(result.reason).toBeInstanceOf(AppError);
        expect(journal).toEqual(currentJournal);
      } else {
        await restoreZip(context, currentZip);
        expect(journal).toEqual(backupJournal);
      }
    }),
    { seed: 20270111, numRuns: 400 },
  );

  expect(outcomes).toEqual(new Set(["fulfilled", "rejected"]));
});
