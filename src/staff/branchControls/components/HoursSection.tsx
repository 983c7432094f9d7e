import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Branch } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { capitalizeFirstLetter, useFormatters } from '../../../i18n/formatters';
import { useToday } from '../../../menu/useToday';
import { listUpcomingPeriods, type OverridePeriod } from '../hoursOverrides';
import { HoursRow } from './HoursRow';
import { SettingsSection } from './SettingsSection';

export function HoursSection({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useStackNavigation();
  const today = useToday();
  const branchId = branch.id;
  const periods = listUpcomingPeriods(branch.hoursOverrides, today);

  function formatPeriod({ firstDate, lastDate }: OverridePeriod): string {
    const firstDay = capitalizeFirstLetter(formatDay(firstDate));
    return firstDate === lastDate
      ? firstDay
      : `${firstDay} – ${formatDay(lastDate)}`;
  }

  return (
    <>
      <SettingsSection title={t('branchControls.hours.title')}>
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
      </SettingsSection>
      {periods.length > 0 && (
        <SettingsSection title={t('branchControls.overrides.title')}>
          {periods.map(period => (
            <HoursRow
              key={period.firstDate}
              title={formatPeriod(period)}
              ranges={period.ranges}
              isStacked
              onPress={() =>
                navigation.navigate('HoursOverride', {
                  branchId,
                  date: period.firstDate,
                })
              }
            />
          ))}
        </SettingsSection>
      )}
    </>
  );
}
