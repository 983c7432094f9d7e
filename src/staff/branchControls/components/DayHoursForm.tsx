import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OpeningRanges } from '../../../api';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { toggleValue } from '../../../components/form/toggleValue';
import {
  areRangesValid,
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

interface DayHoursFormProps {
  day: ScheduleDay;
  ranges?: OpeningRanges;
  /** `days` holds `day` and the days that the ranges are copied to. */
  onSubmit: (days: ScheduleDay[], ranges: OpeningRanges) => void;
}

export function DayHoursForm({
  day,
  ranges,
  onSubmit,
}: DayHoursFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<DayHoursValues>({
    defaultValues: { ranges: toRangeInputs(ranges), days: [day] },
  });
  const otherDays = scheduleDays.filter(otherDay => otherDay !== day);
  return (
    <>
      <Controller
        control={control}
        name="ranges"
        rules={{ validate: areRangesValid }}
        render={({ field, fieldState }) => (
          <OpeningRangesField
            value={field.value}
            onChange={field.onChange}
            shouldShowProblems={fieldState.invalid}
          />
        )}
      />
      <Controller
        control={control}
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
      <Button
        label={t('branchControls.hours.apply')}
        onPress={handleSubmit(values =>
          onSubmit(values.days, toOpeningRanges(values.ranges)),
        )}
      />
    </>
  );
}
