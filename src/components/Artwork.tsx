import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** A decorative image, which screen readers skip. */
export function Artwork(props: ImageProps): ReactNode {
  return (
    <Image
      accessible={false}
      accessibilityLabel=""
      contentFit="contain"
      {...props}
    />
  );
}

export const artworkStyles = StyleSheet.create({
  /** For the view around the image of something unavailable. */
  dimmed: { opacity: 0.55, filter: 'grayscale(1)' },
});
