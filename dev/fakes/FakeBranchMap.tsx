import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../src/components/Icon';
import { Text } from '../../src/components/Text';
import type { BranchMapProps } from '../../src/services/types';

const gridPercents = [10, 25, 40, 55, 70, 85];

function scaleToPercent(
  value: number,
  values: number[],
  from: number,
  to: number,
): `${number}%` {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return `${from + (to - from) * (range === 0 ? 0.5 : (value - minimum) / range)}%`;
}

/** Draws the markers in their relative positions on a plain grid. */
export function FakeBranchMap({
  markers,
  selectedId,
  onSelect,
}: BranchMapProps): ReactNode {
  const latitudes = markers.map(marker => marker.lat);
  const longitudes = markers.map(marker => marker.lng);
  return (
    <View style={styles.map}>
      {gridPercents.map(percent => (
        <View key={percent} style={StyleSheet.absoluteFill}>
          <View style={[styles.horizontalLine, { top: `${percent}%` }]} />
          <View style={[styles.verticalLine, { left: `${percent}%` }]} />
        </View>
      ))}
      <Text
        variant="caption"
        align="center"
        allowFontScaling={false}
        style={styles.caption}
      >
        Preview: the phone shows a street map here.
      </Text>
      {markers.map(({ id, title, lat, lng }) => (
        <Pressable
          key={id}
          role="radio"
          aria-label={title}
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={[
            styles.marker,
            {
              left: scaleToPercent(lng, longitudes, 10, 78),
              top: scaleToPercent(lat, latitudes, 50, 10),
            },
          ]}
        >
          <Icon
            name="location"
            size={44}
            color={id === selectedId ? 'primary' : 'textSecondary'}
          />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: '#E8EDE4' },
  horizontalLine: {
    position: 'absolute',
    width: '100%',
    height: 5,
    backgroundColor: '#FFFFFF',
  },
  verticalLine: {
    position: 'absolute',
    width: 5,
    height: '100%',
    backgroundColor: '#FFFFFF',
  },
  caption: { padding: 8 },
  marker: { position: 'absolute' },
});
