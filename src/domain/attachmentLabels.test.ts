import { formatDuration } from "./attachmentLabels";

test.each([
  [0, "0:00"],
  [59.9, "0:59"],
  [121, "2:01"],
  [1800, "30:00"],
  [3725, "1:02:05"],
])("formats %p seconds as %s", (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
