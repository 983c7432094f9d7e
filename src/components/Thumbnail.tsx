import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  coverIllustrations,
  fillingIllustrations,
  productIllustrations,
  radii,
  rollTopIllustrations,
  stateIllustrations,
  type IllustrationSet,
  type StateIllustrationKey,
} from '../theme';
import { Artwork, artworkStyles } from './Artwork';
import { getSnackLayers, type LayerSource } from './snackLayers';
import { SnackThumbnail } from './SnackThumbnail';

const illustrations: IllustrationSet = {
  ...productIllustrations,
  ...coverIllustrations,
  ...fillingIllustrations,
  ...rollTopIllustrations,
  ...stateIllustrations,
};

/** An item, component, order line, reward or branch. */
export interface ImageOwner {
  imageUrl?: string | null;
  illustrationKey?: string | null;
  components?: LayerSource[];
}

interface OwnerImageProps {
  owner: ImageOwner;
  fallback?: StateIllustrationKey;
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fills `style`'s box with the owner's stacked snack, photo or illustration, in that order. */
export function OwnerImage({
  owner,
  fallback = 'paper-bag',
  isDimmed,
  style,
}: OwnerImageProps): ReactNode {
  const illustrationKey = owner.illustrationKey ?? fallback;
  const layers = getSnackLayers(owner.components ?? []);
  const isFullBleed =
    Boolean(owner.imageUrl) || illustrationKey in coverIllustrations;
  return (
    <View style={[styles.frame, style]}>
      <View style={[styles.fill, isDimmed && artworkStyles.dimmed]}>
        {layers.length > 0 ? (
          <SnackThumbnail layers={layers} />
        ) : (
          <Artwork
            source={
              owner.imageUrl ??
              illustrations[illustrationKey] ??
              illustrations[fallback]
            }
            recyclingKey={owner.imageUrl ?? illustrationKey}
            contentFit={isFullBleed ? 'cover' : 'contain'}
            style={styles.fill}
          />
        )}
      </View>
    </View>
  );
}

export function Thumbnail({
  size = 48,
  ...props
}: Omit<OwnerImageProps, 'style'> & { size?: number }): ReactNode {
  return (
    <OwnerImage
      {...props}
      style={{ width: size, height: size, borderRadius: radii.input }}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.primaryTint },
  fill: { flex: 1 },
});
