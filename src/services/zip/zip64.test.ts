import { encodeEndRecords, setLocalHeaderOffset } from "./zip64";

test("leaves a record with a 32-bit offset unchanged", () => {
  const record = new Uint8Array(47);

  expect(setLocalHeaderOffset(record, 0xfffffffe)).toBe(record);
});

test("moves an offset past 4 GiB into a ZIP64 extra field", () => {
  const record = Buffer.from(setLocalHeaderOffset(new Uint8Array(47), 5_000_000_000));

  expect(record.readUInt16LE(30)).toBe(12);
  expect(record.readUInt32LE(42)).toBe(0xffffffff);
  expect(record.subarray(47).toString("hex")).toBe("0100080000f2052a01000000");
});

test("writes only the 22-byte end record for a small archive", () => {
  expect(encodeEndRecords({ entryCount: 65_534, offset: 1000, sizeBytes: 100 })).toHaveLength(22);
});

test("writes the ZIP64 end record and its locator for a directory past 4 GiB", () => {
  const bytes = Buffer.from(
    encodeEndRecords({ entryCount: 3, offset: 5_000_000_000, sizeBytes: 100 }),
  );

  expect(bytes.readBigUInt64LE(48)).toBe(5_000_000_000n);
  expect(bytes.readBigUInt64LE(64)).toBe(5_000_000_100n);
  expect(bytes.readUInt32LE(92)).toBe(0xffffffff);
});
