import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type IllustrationSet } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { OwnerImage } from '../Thumbnail';
import { Touchable } from '../Touchable';

interface IllustrationGridProps {
  illustrations: IllustrationSet;
  selectedKey: string | null;
  onSelect: (illustrationKey: string) => void;
  /** Shows two wide tiles a row in place of four squares. */
  isWide?: boolean;
}

export function IllustrationGrid({
  illustrations,
  selectedKey,
  onSelect,
  isWide,
}: IllustrationGridProps): ReactNode {
  const { t } = useTranslation();
  const labels: Record<string, string> = t('forms.illustrations', {
    returnObjects: true,
  });
  return (
    <Row wrap role="radiogroup" style={styles.grid}>
      {Object.keys(illustrations).map(illustrationKey => (
        <View
          key={illustrationKey}
          style={[styles.cell, isWide && styles.wideCell]}
        >
          <Touchable
            role="radio"
            aria-label={labels[illustrationKey]}
            aria-checked={illustrationKey === selectedKey}
            onPress={() => onSelect(illustrationKey)}
          >
            <OwnerImage
              owner={{ illustrationKey }}
              style={[styles.image, isWide && styles.wideImage]}
            />
            {illustrationKey === selectedKey && (
              <View style={[StyleSheet.absoluteFill, styles.selection]}>
                <View style={styles.checkmark}>
                  <Icon name="checkmark" size={14} color="textInverse" />
                </View>
              </View>
            )}
          </Touchable>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  wideCell: { width: '50%' },
  image: { aspectRatio: 1, borderRadius: radii.input },
  wideImage: { aspectRatio: 1.6 },
  selection: {
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.primaryFill,
  },
  checkmark: {
    padding: spacing.xxs,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.primaryFill,
  },
});
