import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork } from './Artwork';
import type { SnackLayer } from './snackLayers';

const layerHeightPercent = 50;
const maxRisePercent = 3.5;

/** Stacks `layers` into a closed roll in the middle of a square parent. */
export function SnackThumbnail({
  layers,
}: {
  layers: SnackLayer[];
}): ReactNode {
  const freePercent = 100 - layerHeightPercent;
  const risePercent = Math.min(maxRisePercent, freePercent / layers.length);
  const basePercent = (freePercent - risePercent * (layers.length - 1)) / 2;
  return layers.map(({ key, source }, index) => (
    <Artwork
      key={key}
      source={source}
      style={[
        styles.layer,
        { bottom: `${basePercent + index * risePercent}%` },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: `${layerHeightPercent}%`,
  },
});
