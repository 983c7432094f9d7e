import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMeasuredHeight, type LayoutHandler } from './useMeasuredHeight';

const coverHeightFraction = 0.165;
const minCoverHeight = 116;

export interface MenuHeaderLayout {
  coverHeight: number;
  titleBarHeight: number;
  chipsHeight: number;
  /** The scroll offset at which the title bar hides the cover's image. */
  collapseOffset: number;
  /** The scroll offset at which the category chips reach the title bar. */
  pinOffset: number;
  measureTitleBar: LayoutHandler;
  measureCover: LayoutHandler;
  measureChips: LayoutHandler;
}

/** Measures the header, whose height depends on the text size and the offline banner. */
export function useMenuHeaderLayout(): MenuHeaderLayout {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [titleBarHeight, measureTitleBar] = useMeasuredHeight();
  const [chipsOffset, measureCover] = useMeasuredHeight();
  const [chipsHeight, measureChips] = useMeasuredHeight();
  const coverHeight =
    insets.top +
    Math.max(Math.round(windowHeight * coverHeightFraction), minCoverHeight);
  return {
    coverHeight,
    titleBarHeight,
    chipsHeight,
    collapseOffset: Math.max(coverHeight - titleBarHeight, 1),
    pinOffset: Math.max(chipsOffset - titleBarHeight, 1),
    measureTitleBar,
    measureCover,
    measureChips,
  };
}
