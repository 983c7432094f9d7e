import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useMeasuredHeight } from '../../menu/useMeasuredHeight';
import {
  colors,
  radii,
  stateIllustrations,
  type StateIllustrationKey,
} from '../../theme';

const minHeightForArtwork = 116;

interface SlotMessageProps {
  illustration: StateIllustrationKey;
  message: string;
  role?: 'alert';
  children?: ReactNode;
}

/** Fills the height of the slot sheet that the slots leave free. Its artwork scales with that height. */
export function SlotMessage({
  illustration,
  message,
  role,
  children,
}: SlotMessageProps): ReactNode {
  const [height, measurePanel] = useMeasuredHeight();
  return (
    <Column
      gap="md"
      padding="md"
      align="center"
      justify="center"
      onLayout={measurePanel}
      style={styles.panel}
    >
      {height >= minHeightForArtwork && (
        <Artwork
          source={stateIllustrations[illustration]}
          style={styles.artwork}
        />
      )}
      <Text role={role} color="textSecondary" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  artwork: { flexGrow: 1, width: '100%', maxHeight: 144 },
});
