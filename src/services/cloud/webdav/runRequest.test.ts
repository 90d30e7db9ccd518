import { runRequest } from "./runRequest";
import { createTestDevice } from "../../../../test/support/testDevice";

const neverSettle = () => new Promise<never>(() => {});

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test("aborts a request that makes no progress", async () => {
  const request = jest.fn((_signal: AbortSignal) => neverSettle());
  const options = { signal: undefined, timeoutMs: 30_000 };

  const result = runRequest(createTestDevice().network, options, request);
  jest.advanceTimersByTime(30_000);

  await expect(result).rejects.toMatchObject({ code: "WEBDAV_TIMEOUT" });
  expect(request.mock.calls[0]?.[0].aborted).toBe(true);
});

test("lets a transfer outlast the timeout while it makes progress", async () => {
  const options = { signal: undefined, timeoutMs: 30_000 };

  const result = runRequest(createTestDevice().network, options, async (signal, resetTimeout) => {
    jest.advanceTimersByTime(20_000);
    resetTimeout();
    jest.advanceTimersByTime(20_000);
    return signal.aborted ? "aborted" : "finished";
  });

  expect(await result).toBe("finished");
});

test("reports a cancellation even when the native request never settles", async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, timeoutMs: 30_000 };

  const result = runRequest(createTestDevice().network, options, neverSettle);
  controller.abort();

  await expect(result).rejects.toMatchObject({ code: "CANCELLED" });
});
