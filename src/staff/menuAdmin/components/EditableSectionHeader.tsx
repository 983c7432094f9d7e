import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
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
  return (
    <Row>
      <Text fill variant="heading" role="heading" style={styles.title}>
        {name}
        {detail !== undefined && <Text color="textSecondary"> · {detail}</Text>}
      </Text>
      <Button
        label={t('common.edit')}
        accessibilityLabel={t('menuAdmin.editSection', { name })}
        variant="link"
        size="medium"
        onPress={onEdit}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm },
  button: { paddingRight: 0 },
});
