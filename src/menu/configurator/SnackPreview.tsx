import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ImageRequireSource } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Component } from '../../api';
import { Artwork } from '../../components/Artwork';
import { getSnackLayers } from '../../components/snackLayers';
import { durationsMs } from '../../theme';
import { calculateStackLayout } from './layout';

const dropDistance = 56;
const dropTiming = {
  duration: durationsMs.long,
  easing: Easing.out(Easing.back(1.4)),
};
const fadeTiming = { duration: durationsMs.short };
const placeholderRoll = { illustrationKey: 'layer-wheat' };
const placeholderOpacity = 0.35;

interface SnackPreviewProps {
  components: Component[];
  height: number;
}

/** Stacks the selected layers. Until a roll is selected, a translucent one holds its position. */
export function SnackPreview({
  components,
  height,
}: SnackPreviewProps): ReactNode {
  const selectedKeys = getSnackLayers(components).map(({ key }) => key);
  const layers = getSnackLayers([...components, placeholderRoll]);
  const { layerWidth, layerHeight, baseOffset, rise } = calculateStackLayout(
    layers.length,
    height,
  );
  return (
    <View style={[styles.stack, { height }]}>
      {layers.map(({ key, source }, index) => (
        <Layer
          key={key}
          source={source}
          width={layerWidth}
          height={layerHeight}
          offset={baseOffset + index * rise}
          opacity={selectedKeys.includes(key) ? 1 : placeholderOpacity}
        />
      ))}
    </View>
  );
}

interface LayerProps {
  source: ImageRequireSource;
  width: number;
  height: number;
  offset: number;
  opacity: number;
}

/** Drops to `offset` when it mounts, and follows later changes. */
function Layer({
  source,
  width,
  height,
  offset,
  opacity,
}: LayerProps): ReactNode {
  const animatedOffset = useSharedValue(offset + dropDistance);
  const animatedOpacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: animatedOpacity.get(),
    transform: [{ translateY: -animatedOffset.get() }],
  }));

  useEffect(() => {
    animatedOffset.set(withTiming(offset, dropTiming));
    animatedOpacity.set(withTiming(opacity, fadeTiming));
  }, [animatedOffset, animatedOpacity, offset, opacity]);

  return (
    <Animated.View style={[styles.layer, animatedStyle]}>
      <Artwork source={source} style={{ width, height }} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute', bottom: 0 },
});
