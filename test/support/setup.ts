import { runCleanups } from "./cleanup";
import { setTimeZone } from "./timeZone";

afterEach(async () => {
  await runCleanups();
  setTimeZone("UTC");
});
