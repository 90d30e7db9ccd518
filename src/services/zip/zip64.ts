// jszip has no ZIP64 support: it truncates offsets to 32 bits and the entry count to 16.
// Section numbers refer to PKWARE's APPNOTE.TXT.

/** A field with its maximum value means "see the ZIP64 record". */
export const MAX_UINT32 = 0xffffffff;
const MAX_UINT16 = 0xffff;
const ZIP64_VERSION = 45;

type Field = [byteCount: 2 | 4 | 8, value: number];

function encodeLittleEndian(fields: Field[]): number[] {
  return fields.flatMap(([byteCount, value]) =>
    Array.from({ length: byteCount }, (_, index) => Math.floor(value / 256 ** index) % 256),
  );
}

/** Returns the central directory `record` (4.3.12), which has no comment, with its true offset. */
export function setLocalHeaderOffset(record: Uint8Array, offset: number): Uint8Array {
  if (offset < MAX_UINT32) return record;

  const extraField = encodeLittleEndian([
    [2, 0x0001], // ZIP64 extended information (4.5.3)
    [2, 8], // size of the data
    [8, offset],
  ]);
  const result = Uint8Array.from([...record, ...extraField]);
  const view = new DataView(result.buffer);
  view.setUint16(6, ZIP64_VERSION, true); // version needed to extract
  view.setUint16(30, view.getUint16(30, true) + extraField.length, true); // extra field length
  view.setUint32(42, MAX_UINT32, true); // local header offset
  return result;
}

interface CentralDirectory {
  entryCount: number;
  offset: number;
  sizeBytes: number;
}

/** Returns the records that follow the central directory, with ZIP64 only where it is needed. */
export function encodeEndRecords({ entryCount, offset, sizeBytes }: CentralDirectory): Uint8Array {
  const zip64Records: Field[] = [
    [4, 0x06064b50], // ZIP64 end of central directory (4.3.14)
    [8, 44], // size of the rest of this record
    [2, ZIP64_VERSION], // version made by
    [2, ZIP64_VERSION], // version needed to extract
    [4, 0], // this disk
    [4, 0], // disk of the central directory
    [8, entryCount], // on this disk
    [8, entryCount],
    [8, sizeBytes],
    [8, offset],
    [4, 0x07064b50], // ZIP64 end of central directory locator (4.3.15)
    [4, 0], // disk of the record above
    [8, offset + sizeBytes], // offset of the record above
    [4, 1], // disk count
  ];
  const endRecord: Field[] = [
    [4, 0x06054b50], // end of central directory (4.3.16)
    [2, 0], // this disk
    [2, 0], // disk of the central directory
    [2, Math.min(entryCount, MAX_UINT16)], // on this disk
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, sizeBytes],
    [4, Math.min(offset, MAX_UINT32)],
    [2, 0], // comment length
  ];
  const isZip64 = entryCount >= MAX_UINT16 || offset >= MAX_UINT32;
  return Uint8Array.from(encodeLittleEndian(isZip64 ? [...zip64Records, ...endRecord] : endRecord));
}
