import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, spacing } from '../../../theme';

export function CustomerNote({ note }: { note?: string }): ReactNode {
  const { t } = useTranslation();
  if (!note) {
    return null;
  }
  return (
    <Column style={styles.note}>
      <Text variant="label" color="warning">
        {t('queue.card.note', { note })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: spacing.sm,
    backgroundColor: colors.warningTint,
  },
});
