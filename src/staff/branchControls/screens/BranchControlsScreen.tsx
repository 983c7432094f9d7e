import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { colors, spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { AffectedOrdersNotice } from '../components/AffectedOrdersNotice';
import { BranchLoader } from '../components/BranchLoader';
import { HoursSection } from '../components/HoursSection';
import { OrderLimitsSection } from '../components/OrderLimitsSection';
import { PauseCard } from '../components/PauseCard';

export function BranchControlsScreen({
  route,
}: ScreenProps<'BranchControls'>): ReactNode {
  const { t } = useTranslation();
  const title = t('branchControls.title');
  // With large text, a pinned notice would leave no room for the controls.
  const isNoticePinned = !useIsTextLarge();
  return (
    <BranchLoader branchId={route.params.branchId} title={title}>
      {(branch, { refetch }) => (
        <Screen>
          <ScreenHeader title={title} subtitle={branch.name} />
          {isNoticePinned && (
            <AffectedOrdersNotice branchId={branch.id} style={styles.notice} />
          )}
          <ScrollContent onRefresh={refetch}>
            {!isNoticePinned && <AffectedOrdersNotice branchId={branch.id} />}
            <PauseCard branch={branch} />
            <OrderLimitsSection branch={branch} />
            <HoursSection branch={branch} />
          </ScrollContent>
        </Screen>
      )}
    </BranchLoader>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.warningTint,
  },
});
