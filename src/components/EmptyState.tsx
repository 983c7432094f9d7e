import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  colors,
  radii,
  spacing,
  stateIllustrations,
  type StateIllustrationKey,
} from '../theme';
import { Artwork } from './Artwork';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

const minArtworkSize = 80;
const maxArtworkSize = 200;
/** The height of a header with a search field, the text, the action and the tab bar. */
const reservedHeight = 520;

interface EmptyStateProps {
  illustration: StateIllustrationKey;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const freeHeight = useWindowDimensions().height - reservedHeight;
  const size = Math.min(maxArtworkSize, Math.max(minArtworkSize, freeHeight));
  return (
    <ScrollView
      focusable
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.container,
        freeHeight < minArtworkSize && styles.compact,
      ]}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, padding: size * 0.08 },
        ]}
      >
        <Artwork
          source={stateIllustrations[illustration]}
          style={styles.artwork}
        />
      </View>
      <Column gap="sm" style={styles.text}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.xl,
  },
  compact: { gap: spacing.md, paddingTop: spacing.xs },
  circle: { borderRadius: radii.round, backgroundColor: colors.primaryTint },
  artwork: { flex: 1 },
  text: { maxWidth: 340 },
  action: { minWidth: 180 },
});
