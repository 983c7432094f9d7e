import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export type LayoutHandler = (event: LayoutChangeEvent) => void;

/** Returns a view's height, and the `onLayout` handler that measures it. */
export function useMeasuredHeight(initialHeight = 0): [number, LayoutHandler] {
  const [height, setHeight] = useState(initialHeight);
  return [height, event => setHeight(event.nativeEvent.layout.height)];
}
