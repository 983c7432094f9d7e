import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OpeningRanges } from '../../../api';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { FormSheet } from '../../../components/form/FormSheet';
import { toggleValue } from '../../../components/form/toggleValue';
import type { MutationResult } from '../../../components/form/types';
import {
  scheduleDays,
  toOpeningRanges,
  toRangeInputs,
  type RangeInput,
  type ScheduleDay,
} from '../openingRanges';
import { OpeningRangesField } from './OpeningRangesField';

interface DayHoursValues {
  ranges: RangeInput[];
  days: ScheduleDay[];
}

interface DayHoursSheetProps {
  day: ScheduleDay;
  ranges?: OpeningRanges;
  isOpen: boolean;
  onClose: () => void;
  /** `days` holds `day` and the days that the ranges are copied to. */
  onApply: (days: ScheduleDay[], ranges: OpeningRanges) => void;
}

export function DayHoursSheet({
  day,
  ranges,
  onApply,
  ...sheetProps
}: DayHoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<DayHoursValues>({
    values: { ranges: toRangeInputs(ranges), days: [day] },
  });
  const otherDays = scheduleDays.filter(otherDay => otherDay !== day);

  function applyValues(values: DayHoursValues): Promise<MutationResult> {
    onApply(values.days, toOpeningRanges(values.ranges));
    return Promise.resolve({});
  }

  return (
    <FormSheet
      {...sheetProps}
      title={t(`common.weekday.${day}`)}
      form={form}
      submitLabel={t('branchControls.hours.apply')}
      onSubmit={applyValues}
    >
      {() => (
        <>
          <OpeningRangesField form={form} name="ranges" />
          <Controller
            control={form.control}
            name="days"
            render={({ field }) => (
              <Field label={t('branchControls.hours.copyTo')}>
                <ChipGroup>
                  {otherDays.map(otherDay => (
                    <Chip
                      key={otherDay}
                      label={t(`branchControls.hours.shortDay.${otherDay}`)}
                      isSelected={field.value.includes(otherDay)}
                      onPress={() =>
                        field.onChange(toggleValue(field.value, otherDay))
                      }
                    />
                  ))}
                </ChipGroup>
              </Field>
            )}
          />
        </>
      )}
    </FormSheet>
  );
}
