import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { spacing } from '../../../theme';

interface EditableSectionHeaderProps {
  name: string;
  detail?: string;
  onEdit: () => void;
}

export function EditableSectionHeader({
  name,
  detail,
  onEdit,
}: EditableSectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const editLabel = t('menuAdmin.editSection', { name });
  return (
    <Row>
      <Column fill style={styles.title}>
        <Text variant="heading" role="heading">
          {name}
          {detail !== undefined && (
            <Text color="textSecondary"> · {detail}</Text>
          )}
        </Text>
      </Column>
      {isTextLarge ? (
        <IconButton
          icon="create-outline"
          variant="muted"
          label={editLabel}
          onPress={onEdit}
        />
      ) : (
        <Button
          label={t('common.edit')}
          accessibilityLabel={editLabel}
          variant="link"
          size="medium"
          onPress={onEdit}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm },
  button: { paddingRight: 0 },
});
