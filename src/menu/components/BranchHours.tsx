import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Branch, OpeningRanges } from '../../api';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { toBerlinTime } from '../../i18n/berlinTime';
import { capitalizeFirstLetter, useFormatters } from '../../i18n/formatters';
import { BranchStatusText } from '../../shops/components/BranchStatusText';
import {
  formatOpeningRange,
  scheduleDays,
} from '../../staff/branchControls/openingRanges';
import { useToday } from '../useToday';

export function BranchHours({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const todayKey = scheduleDays[toBerlinTime(today).isoWeekday() - 1];
  const upcomingOverrides = branch.hoursOverrides.filter(
    ({ date }) => date >= today,
  );
  const hasOverrideToday = upcomingOverrides.some(({ date }) => date === today);
  return (
    <Column gap="md">
      <Column gap="sm">
        <Text variant="label" role="heading">
          {t('menu.branch.hours')}
        </Text>
        <BranchStatusText branch={branch} />
        {scheduleDays.map(dayKey => (
          <DayHours
            key={dayKey}
            label={t(`common.weekday.${dayKey}`)}
            ranges={branch.openingHours[dayKey]}
            isToday={dayKey === todayKey && !hasOverrideToday}
          />
        ))}
      </Column>
      {upcomingOverrides.length > 0 && (
        <Column gap="sm">
          <Text variant="label" role="heading">
            {t('menu.branch.specialHours')}
          </Text>
          {upcomingOverrides.map(({ date, ranges }) => (
            <DayHours
              key={date}
              label={capitalizeFirstLetter(formatDay(date))}
              ranges={ranges}
              isToday={date === today}
            />
          ))}
        </Column>
      )}
    </Column>
  );
}

interface DayHoursProps {
  label: string;
  ranges?: OpeningRanges;
  isToday: boolean;
}

function DayHours({ label, ranges = [], isToday }: DayHoursProps): ReactNode {
  const { t } = useTranslation();
  const textProps = isToday
    ? ({ variant: 'bodyStrong' } as const)
    : ({ color: 'textSecondary' } as const);
  const hours = ranges.map(formatOpeningRange).join('\n');
  return (
    <Row accessible gap="md" align="flex-start">
      <Text fill {...textProps}>
        {label}
      </Text>
      <Text align="right" {...textProps}>
        {hours || t('menu.branch.closed')}
      </Text>
    </Row>
  );
}
