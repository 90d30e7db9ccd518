import { create } from "zustand";

const contentVisibilityStore = create(() => ({ isVisible: true }));

/** The app lock reports here whether it covers the screens. */
export function setContentVisibility(isVisible: boolean): void {
  contentVisibilityStore.setState({ isVisible });
}

/** Navigation from outside the app awaits this, because opening a letter marks it as read. */
export function waitUntilContentVisible(): Promise<void> {
  if (contentVisibilityStore.getState().isVisible) return Promise.resolve();

  return new Promise((resolve) => {
    const unsubscribe = contentVisibilityStore.subscribe(({ isVisible }) => {
      if (!isVisible) return;
      unsubscribe();
      resolve();
    });
  });
}
