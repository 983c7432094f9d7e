import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';

export function NumberCircle({ value }: { value: number }): ReactNode {
  return (
    <Column align="center" justify="center" style={styles.circle}>
      <Text variant="bodyStrong" color="primaryText">
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
});
