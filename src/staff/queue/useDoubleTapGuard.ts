import { useCallback, useRef } from 'react';

const doubleTapIntervalMs = 400;

/**
 * Returns a function that reports whether a tap is the second of a double tap. All cards of a list
 * share it, because the first tap can move another card's button under the finger.
 */
export function useDoubleTapGuard(): () => boolean {
  const lastTapAtMsRef = useRef(-Infinity);
  return useCallback(() => {
    const nowMs = Date.now();
    // The difference is negative after the phone's clock was set back.
    if (Math.abs(nowMs - lastTapAtMsRef.current) < doubleTapIntervalMs) {
      return true;
    }
    lastTapAtMsRef.current = nowMs;
    return false;
  }, []);
}
