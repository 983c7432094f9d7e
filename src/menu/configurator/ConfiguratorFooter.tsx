import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  BackHandler,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useBottomInset } from '../../components/useBottomInset';
import { calculateUnitCents } from '../../store/slices/cartSlice';
import { colors, durationsMs, radii, shadows, spacing } from '../../theme';
import { useMeasuredHeight } from '../useMeasuredHeight';
import { PriceBar, type PriceBarProps } from './PriceBar';
import type { Snack } from './selections';
import { SnackSummary } from './SnackSummary';

const estimatedBarHeight = 68;
const animationConfig = { duration: durationsMs.long };

interface ConfiguratorFooterProps extends Pick<
  PriceBarProps,
  'mainButton' | 'stepButton'
> {
  snack: Snack;
  /** Shows the previous step. Absent on the first one. */
  onBack?: () => void;
}

/** A bottom sheet that rests at the running price, and expands to its breakdown. */
export function ConfiguratorFooter({
  snack,
  mainButton,
  stepButton,
  onBack,
}: ConfiguratorFooterProps): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const { height: windowHeight } = useWindowDimensions();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  const [barHeight, measureBar] = useMeasuredHeight(estimatedBarHeight);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedHeight = barHeight + paddingBottom;
  const snapPoints = useMemo(() => [collapsedHeight], [collapsedHeight]);
  const animatedIndex = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(animatedIndex.get(), 0, 1),
  }));

  function toggleExpanded(): void {
    sheetRef.current?.snapToIndex(isExpanded ? 0 : 1);
  }

  // Android's back button collapses the sheet, then returns through the steps, then leaves.
  const handleBackPress = useEffectEvent(() => {
    const action = isExpanded ? toggleExpanded : onBack;
    action?.();
    return action !== undefined;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <>
      <View style={{ height: collapsedHeight }} />
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          !isExpanded && styles.inactive,
          fadeStyle,
        ]}
      >
        {isExpanded && (
          <Pressable
            tabIndex={-1}
            onPress={toggleExpanded}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={snapPoints}
        maxDynamicContentSize={windowHeight * 0.8}
        animateOnMount={false}
        animatedIndex={animatedIndex}
        animationConfigs={animationConfig}
        handleComponent={null}
        backgroundComponent={Background}
        onChange={index => setIsExpanded(index > 0)}
      >
        <BottomSheetScrollView showsVerticalScrollIndicator={isExpanded}>
          <View onLayout={measureBar} style={styles.bar}>
            <View style={styles.handle} />
            <PriceBar
              priceCents={calculateUnitCents(snack)}
              mainButton={mainButton}
              stepButton={stepButton}
              isExpanded={isExpanded}
              onPressPrice={toggleExpanded}
            />
          </View>
          <Animated.View
            aria-hidden={!isExpanded}
            style={[styles.summary, { paddingBottom }, fadeStyle]}
          >
            <SnackSummary {...snack} />
          </Animated.View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.overlayDark },
  inactive: { pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.docked,
  },
  bar: { paddingHorizontal: spacing.lg },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    marginVertical: 6,
    borderRadius: radii.round,
    backgroundColor: colors.controlOff,
  },
  summary: { padding: spacing.lg },
});
