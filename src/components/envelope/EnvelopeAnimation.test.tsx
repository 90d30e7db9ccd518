import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { ThemeProvider } from "@/theme/ThemeProvider";

import { OpeningAnimation } from "./OpeningAnimation";
import { SealingAnimation } from "./SealingAnimation";
import { OverlayProvider } from "../overlay/OverlayProvider";

interface Callbacks {
  onImpact: () => void;
  onFinish: () => void;
}

const ANIMATIONS = {
  SealingAnimation: ({ onImpact, onFinish }: Callbacks) => (
    <SealingAnimation kind="date" title="Thirty" onStamp={onImpact} onFinish={onFinish} />
  ),
  OpeningAnimation: ({ onImpact, onFinish }: Callbacks) => (
    <OpeningAnimation kind="date" title="Thirty" onBreak={onImpact} onFinish={onFinish} />
  ),
};

function Providers({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider colorScheme="light">
      <OverlayProvider>{children}</OverlayProvider>
    </ThemeProvider>
  );
}

beforeEach(() => jest.useFakeTimers());

describe.each(Object.entries(ANIMATIONS))("%s", (_name, Animation) => {
  async function renderAnimation({ isReduceMotionEnabled = false } = {}) {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduceMotionEnabled);
    const callbacks = { onImpact: jest.fn(), onFinish: jest.fn() };
    render(<Animation {...callbacks} />, { wrapper: Providers });
    await act(async () => {});
    return callbacks;
  }

  test("reports the impact before it finishes", async () => {
    const { onImpact, onFinish } = await renderAnimation();

    act(() => jest.advanceTimersByTime(1000));

    expect(onImpact).toHaveBeenCalledTimes(1);
    expect(onFinish).not.toHaveBeenCalled();
  });

  test("calls onFinish once when it plays to the end", async () => {
    const { onFinish } = await renderAnimation();

    act(() => jest.advanceTimersByTime(2000));

    expect(onFinish).toHaveBeenCalledTimes(1);
  });

  test("calls onFinish immediately on Skip", async () => {
    const { onFinish } = await renderAnimation();

    fireEvent.press(screen.getByRole("button", { name: "Skip" }));

    expect(onFinish).toHaveBeenCalledTimes(1);
  });

  test.each([
    [100, 0],
    [400, 1],
  ])("after a touch at %i ms, has called onFinish %i times", async (delayMs, expectedCallCount) => {
    const { onFinish } = await renderAnimation();
    act(() => jest.advanceTimersByTime(delayMs));

    fireEvent(screen.getByRole("button", { name: "Skip" }), "pressIn");
    fireEvent.press(screen.getByRole("button", { name: "Skip" }));

    expect(onFinish).toHaveBeenCalledTimes(expectedCallCount);
  });

  test("calls no callback again after Skip", async () => {
    const { onImpact, onFinish } = await renderAnimation();
    fireEvent.press(screen.getByRole("button", { name: "Skip" }));

    fireEvent.press(screen.getByRole("button", { name: "Skip" }));
    act(() => jest.advanceTimersByTime(2000));

    expect(onFinish).toHaveBeenCalledTimes(1);
    expect(onImpact).not.toHaveBeenCalled();
  });

  test("finishes within a second under Reduce Motion", async () => {
    const { onFinish } = await renderAnimation({ isReduceMotionEnabled: true });

    act(() => jest.advanceTimersByTime(1000));

    expect(onFinish).toHaveBeenCalledTimes(1);
  });
});
