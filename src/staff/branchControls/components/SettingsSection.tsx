import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../theme';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({
  title,
  children,
}: SettingsSectionProps): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <SectionHeader title={title} />
      <RowCard>{children}</RowCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
