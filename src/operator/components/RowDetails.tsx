import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** The subtitle of a list row: badges, followed by `text`. */
export function RowDetails({
  text,
  children,
}: {
  text?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Row wrap style={styles.row}>
      {children}
      {text !== undefined && (
        <Text color="textSecondary" style={styles.text}>
          {text}
        </Text>
      )}
    </Row>
  );
}

export function ActiveBadge({ isActive }: { isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      tone={isActive ? 'success' : 'neutral'}
      label={t(isActive ? 'operator.active' : 'operator.inactive')}
    />
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, rowGap: spacing.xxs },
  text: { flexShrink: 1 },
});
