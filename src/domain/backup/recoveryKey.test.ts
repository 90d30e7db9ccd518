import { generateRecoveryKey, normalizeRecoveryKey } from "./recoveryKey";

test("generates seven groups of four characters, each from its own random byte", () => {
  const getSequentialBytes = (byteCount: number) =>
    Uint8Array.from({ length: byteCount }, (_, index) => 228 + index);

  expect(generateRecoveryKey(getSequentialBytes)).toBe("4567-89AB-CDEF-GHJK-MNPQ-RSTV-WXYZ");
});

test.each([
  "7K2M-01BC",
  "7k2m01bc",
  " 7k 2m\n01-bc ",
  "7K2M—01BC",
  "７Ｋ２Ｍ－０１ＢＣ",
  "7K2M-OlBC",
])("normalizes %j", (input) => {
  expect(normalizeRecoveryKey(input)).toBe("7K2M-01BC");
});
