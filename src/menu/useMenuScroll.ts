import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type RefObject } from 'react';
import {
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MenuEntry } from './menuEntries';
import type { MenuHeaderLayout } from './useMenuHeaderLayout';

/** A category becomes active when its heading is this close to the pinned chips. */
const activationDistance = 24;

interface MenuScroll {
  listRef: RefObject<FlashListRef<MenuEntry> | null>;
  handleScroll: ScrollHandlerProcessed;
  scrollOffset: SharedValue<number>;
  isCollapsed: boolean;
  isPinned: boolean;
  activeCategoryId: string | undefined;
  scrollToCategory: (categoryId: string) => void;
}

/** Scrolling sets state only when it crosses a threshold or reaches another category. */
export function useMenuScroll(
  entries: MenuEntry[],
  { collapseOffset, pinOffset, titleBarHeight, chipsHeight }: MenuHeaderLayout,
): MenuScroll {
  const listRef = useRef<FlashListRef<MenuEntry>>(null);
  const requestedKeyRef = useRef<string>(null);
  const isMotionReduced = useReducedMotion();
  const scrollOffset = useSharedValue(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isPinned, setIsPinned] = useState(false);
  const [activeKey, setActiveKey] = useState<string>();
  const pinnedHeight = titleBarHeight + chipsHeight;
  const headings = useMemo(
    () =>
      entries.flatMap(({ type, key }, index) =>
        type === 'category' ? [{ key, index }] : [],
      ),
    [entries],
  );

  function getEntryOffset(index: number): number {
    const list = listRef.current;
    return (
      (list?.getFirstItemOffset() ?? 0) +
      (list?.getLayout(index)?.y ?? Infinity)
    );
  }

  function findActiveKey(offset: number, isAtEnd: boolean): string | undefined {
    const topHeading = headings
      .filter(
        ({ index }) =>
          getEntryOffset(index) <= offset + pinnedHeight + activationDistance,
      )
      .at(-1);
    if (!isAtEnd) {
      return topHeading?.key;
    }
    // The last categories can be too short to reach the top.
    const requestedHeading = headings.find(
      ({ key, index }) =>
        key === requestedKeyRef.current && index >= (topHeading?.index ?? 0),
    );
    return (requestedHeading ?? headings.at(-1))?.key;
  }

  function updateScrollState(offset: number, isAtEnd: boolean): void {
    setIsCollapsed(offset >= collapseOffset);
    setIsPinned(offset >= pinOffset);
    setActiveKey(findActiveKey(offset, isAtEnd));
  }

  const handleScroll = useAnimatedScrollHandler(
    ({ contentOffset, contentSize, layoutMeasurement }) => {
      const offset = contentOffset.y;
      const isAtEnd =
        offset > 0 &&
        offset + layoutMeasurement.height >= contentSize.height - 1;
      scrollOffset.set(offset);
      scheduleOnRN(updateScrollState, offset, isAtEnd);
    },
  );

  function scrollToCategory(categoryId: string): void {
    const index = entries.findIndex(({ key }) => key === categoryId);
    requestedKeyRef.current = categoryId;
    setActiveKey(categoryId);
    void listRef.current?.scrollToIndex({
      index,
      viewOffset: -pinnedHeight,
      animated: !isMotionReduced,
    });
  }

  return {
    listRef,
    handleScroll,
    scrollOffset,
    isCollapsed,
    isPinned,
    activeCategoryId: (
      headings.find(({ key }) => key === activeKey) ?? headings[0]
    )?.key,
    scrollToCategory,
  };
}
