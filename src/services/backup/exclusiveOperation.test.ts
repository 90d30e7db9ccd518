import { throwIfCancelled } from "@/domain/progress";

import {
  runExclusiveOperation,
  type Operation,
  type OperationProgress,
} from "./exclusiveOperation";
import { listTemporaryDirectories } from "../../../test/support/backup";
import { launchServices, type TestContext } from "../../../test/support/testDevice";

let context: TestContext;
let reports: (OperationProgress | null)[];
const onProgress = (progress: OperationProgress | null) => reports.push(progress);

beforeEach(async () => {
  context = await launchServices();
  reports = [];
});

async function uploadUntilCancelled(operation: Operation): Promise<void> {
  const { signal } = operation.startStep("uploading");
  await new Promise((resolve) => signal?.addEventListener("abort", resolve));
  throwIfCancelled(signal);
}

const waitForNextTask = () => new Promise(setImmediate);

test.each([true, false])("refuses a second operation with isAutomatic %s", async (isAutomatic) => {
  const first = runExclusiveOperation(context, waitForNextTask);

  await expect(runExclusiveOperation(context, jest.fn(), { isAutomatic })).rejects.toMatchObject({
    code: "BACKUP_BUSY",
  });
  await first;
});

test("cancels an automatic operation, then runs the user's", async () => {
  const events: string[] = [];
  const automatic = runExclusiveOperation(
    context,
    (operation) => uploadUntilCancelled(operation).finally(() => events.push("automatic ended")),
    { isAutomatic: true },
  );
  await waitForNextTask();

  await runExclusiveOperation(context, async () => events.push("manual ran"));

  await expect(automatic).rejects.toMatchObject({ code: "CANCELLED" });
  expect(events).toEqual(["automatic ended", "manual ran"]);
});

test("rejects with CANCELLED after the progress's cancel is called", async () => {
  const result = runExclusiveOperation(context, uploadUntilCancelled, { onProgress });
  await waitForNextTask();

  reports.at(-1)?.cancel?.();

  await expect(result).rejects.toMatchObject({ code: "CANCELLED" });
});

test("offers no cancel while the journal is being replaced", async () => {
  await runExclusiveOperation(context, async ({ startStep }) => startStep("restoring"), {
    onProgress,
  });

  expect(reports).toContainEqual({ step: "restoring", fraction: 0, cancel: null });
});

test("reports each whole percent once, then null", async () => {
  async function uploadArchive({ startStep }: Operation) {
    const options = startStep("uploading");
    for (const fraction of [0.001, 0.5, 0.501, 1]) options.onProgress?.(fraction);
  }

  await runExclusiveOperation(context, uploadArchive, { onProgress });

  expect(reports.slice(1).map((report) => report && report.fraction)).toEqual([0, 0.5, 1, null]);
});

test("keeps the screen awake, except while it waits for the user", async () => {
  const states = await runExclusiveOperation(context, async ({ waitForUser }) => [
    context.keepAwake.isActive,
    await waitForUser(async () => context.keepAwake.isActive),
    context.keepAwake.isActive,
  ]);

  expect([...states, context.keepAwake.isActive]).toEqual([true, false, true, false]);
});

test("removes its directory and accepts another operation after a failure", async () => {
  const failTask = () => Promise.reject(new Error("Task failed"));
  await expect(runExclusiveOperation(context, failTask)).rejects.toThrow("Task failed");

  expect(await listTemporaryDirectories(context)).toEqual([]);
  expect(await runExclusiveOperation(context, async () => "done")).toBe("done");
});
