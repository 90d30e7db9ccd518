import { useFocusEffect } from "expo-router";
import { useCallback, useLayoutEffect, useRef } from "react";

/** Calls `onBlur` when the screen loses focus or unmounts. Overlay content cannot use it. */
export function useScreenBlur(onBlur: () => void): void {
  const onBlurRef = useRef(onBlur);
  useLayoutEffect(() => {
    onBlurRef.current = onBlur;
  });
  useFocusEffect(useCallback(() => () => onBlurRef.current(), []));
}
