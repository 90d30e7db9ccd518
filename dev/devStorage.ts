const memory = new Map<string, string>();

/** Dev settings survive a reload in the browser, and last until the next reload on a phone. */
export const devStorage: Pick<Storage, "getItem" | "setItem"> = globalThis.localStorage ?? {
  getItem: (key) => memory.get(key) ?? null,
  setItem: (key, value) => void memory.set(key, value),
};
