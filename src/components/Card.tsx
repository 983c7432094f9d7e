import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme';
import { Divider } from './Divider';
import { Column, type LayoutProps } from './Layout';

export function Card({ style, ...props }: LayoutProps): ReactNode {
  return <Column padding="lg" {...props} style={[cardStyles.card, style]} />;
}

/** A card of rows that are separated by lines. */
export function RowCard({
  isFlat,
  children,
}: {
  /** Without card and inset, for the white background of a sheet. */
  isFlat?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={isFlat ? cardStyles.flat : cardStyles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `RowCard`, for virtualized lists, which render each row on its own. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactNode {
  return (
    <View
      style={[
        cardStyles.segment,
        isFirst && cardStyles.firstSegment,
        isLast && cardStyles.lastSegment,
      ]}
    >
      {children}
      {!isLast && <Divider style={cardStyles.segmentDivider} />}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  flat: { marginHorizontal: -spacing.md },
  segment: { backgroundColor: colors.surface, boxShadow: shadows.cardSegment },
  // FlashList ignores a height change of 1, so the divider must not add to the row's height.
  segmentDivider: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  firstSegment: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
