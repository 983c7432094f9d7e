import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface SelectionScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** Call it from the `onLayout` of each option. */
  measureOption: (key: string, event: LayoutChangeEvent) => void;
}

/** Scrolls a horizontal row of options so that the selected one starts `inset` from the left edge. */
export function useSelectionScroll(
  selectedKey: string | undefined,
  inset: number,
): SelectionScroll {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<string | undefined, number>());
  // A layout event can reach a handler from before the selection changed.
  const selectedKeyRef = useRef(selectedKey);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    selectedKeyRef.current = selectedKey;
    const offset = offsetsRef.current.get(selectedKey);
    if (offset !== undefined) {
      scrollRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
    }
  }, [selectedKey, isMotionReduced]);

  function measureOption(key: string, event: LayoutChangeEvent): void {
    const offset = Math.max(event.nativeEvent.layout.x - inset, 0);
    offsetsRef.current.set(key, offset);
    if (key === selectedKeyRef.current) {
      scrollRef.current?.scrollTo({ x: offset, animated: false });
    }
  }

  return { scrollRef, measureOption };
}
