import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Branch } from '../../../api';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { capitalizeFirstLetter, useFormatters } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
import { useToday } from '../../../menu/useToday';
import { HoursRow } from './HoursRow';

export function OrderLimitsSection({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openForm = (): void =>
    navigation.navigate('OrderLimits', { branchId: branch.id });
  return (
    <>
      <SectionHeader
        title={t('branchControls.limits.title')}
        style={styles.header}
      />
      <RowCard>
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
      </RowCard>
    </>
  );
}

export function HoursSection({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useStackNavigation();
  const today = useToday();
  const branchId = branch.id;
  const upcomingOverrides = branch.hoursOverrides.filter(
    ({ date }) => date >= today,
  );
  return (
    <>
      <SectionHeader
        title={t('branchControls.hours.title')}
        style={styles.header}
      />
      <RowCard>
        <ListRow
          icon="time-outline"
          title={t('branchControls.hours.weekly')}
          subtitle={t('branchControls.hours.weeklyHint')}
          onPress={() => navigation.navigate('OpeningHours', { branchId })}
        />
        <ListRow
          icon="add"
          title={t('branchControls.overrides.add')}
          subtitle={t('branchControls.overrides.addHint')}
          onPress={() => navigation.navigate('HoursOverride', { branchId })}
        />
      </RowCard>
      {upcomingOverrides.length > 0 && (
        <>
          <SectionHeader
            title={t('branchControls.overrides.title')}
            style={styles.header}
          />
          <RowCard>
            {upcomingOverrides.map(({ date, ranges }) => (
              <HoursRow
                key={date}
                title={capitalizeFirstLetter(formatDay(date))}
                ranges={ranges}
                onPress={() =>
                  navigation.navigate('HoursOverride', { branchId, date })
                }
              />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
});
