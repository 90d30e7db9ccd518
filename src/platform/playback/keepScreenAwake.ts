import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import uniqueId from "lodash/uniqueId";

/** Prevents auto-lock, which would stop the audio, until the returned function is called. */
export function keepScreenAwake(): () => void {
  const tag = uniqueId("audio");
  activateKeepAwakeAsync(tag).catch(console.warn);
  return () => void deactivateKeepAwake(tag).catch(console.warn);
}
