import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpeningHours } from '../../../api';
import { RowCard } from '../../../components/Card';
import { useDisclosure } from '../../../components/useDisclosure';
import {
  scheduleDays,
  setRangesOfDays,
  type ScheduleDay,
} from '../openingRanges';
import { DayHoursSheet } from './DayHoursSheet';
import { HoursRow } from './HoursRow';

interface OpeningHoursEditorProps {
  value: OpeningHours;
  /** Receives valid hours only, so a form needs no rule for this field. */
  onChange: (value: OpeningHours) => void;
}

/** A card of the weekly and holiday hours. Each row opens a sheet that edits its day. */
export function OpeningHoursEditor({
  value,
  onChange,
}: OpeningHoursEditorProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure<ScheduleDay>();
  return (
    <>
      <RowCard>
        {scheduleDays.map(day => (
          <HoursRow
            key={day}
            title={t(`common.weekday.${day}`)}
            ranges={value[day]}
            onPress={() => sheet.open(day)}
          />
        ))}
      </RowCard>
      {sheet.value && (
        <DayHoursSheet
          day={sheet.value}
          ranges={value[sheet.value]}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          onApply={(days, ranges) =>
            onChange(setRangesOfDays(value, days, ranges))
          }
        />
      )}
    </>
  );
}
