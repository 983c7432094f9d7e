import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Branch } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { SettingsSection } from './SettingsSection';

export function OrderLimitsSection({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openForm = (): void =>
    navigation.navigate('OrderLimits', { branchId: branch.id });
  return (
    <SettingsSection title={t('branchControls.limits.title')}>
      <ListRow
        icon="timer-outline"
        title={t('branchControls.limits.prepMinutes')}
        subtitle={t('branchControls.limits.prepMinutesValue', {
          count: branch.prepMinutes,
        })}
        onPress={openForm}
      />
      <ListRow
        icon="people-outline"
        title={t('branchControls.limits.slotCapacity')}
        subtitle={
          branch.slotCapacity
            ? t('branchControls.limits.slotCapacityValue', {
                count: branch.slotCapacity,
              })
            : t('branchControls.limits.unlimited')
        }
        onPress={openForm}
      />
      <ListRow
        icon="calendar-outline"
        title={t('branchControls.limits.maxAdvanceDays')}
        subtitle={t('branchControls.limits.maxAdvanceDaysValue', {
          count: branch.maxAdvanceDays,
        })}
        onPress={openForm}
      />
    </SettingsSection>
  );
}
