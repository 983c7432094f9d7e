import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useUpdateBranchMutation,
  type Branch,
  type HoursOverride,
  type LocalDate,
} from '../../../api';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import type { Deletion } from '../../../components/form/DeleteButton';
import { FocusTarget } from '../../../components/form/FormContent';
import { FormScreen } from '../../../components/form/FormScreen';
import { Column } from '../../../components/Layout';
import { useToday } from '../../../menu/useToday';
import type { ScreenProps } from '../../../types/navigation';
import { BranchLoader } from '../components/BranchLoader';
import { DateCalendar, minCalendarWidth } from '../components/DateCalendar';
import { OpeningRangesField } from '../components/OpeningRangesField';
import {
  applyOverrideChange,
  listUpcomingPeriods,
  maxOverrideCount,
} from '../hoursOverrides';
import {
  toOpeningRanges,
  toRangeInputs,
  type RangeInput,
} from '../openingRanges';

interface OverrideValues {
  dates: LocalDate[];
  ranges: RangeInput[];
}

export function HoursOverrideScreen({
  route,
}: ScreenProps<'HoursOverride'>): ReactNode {
  const { branchId, date } = route.params;
  const { t } = useTranslation();
  return (
    <BranchLoader
      branchId={branchId}
      title={t('branchControls.overrides.formTitle')}
    >
      {branch => <HoursOverrideForm branch={branch} editedDate={date} />}
    </BranchLoader>
  );
}

function HoursOverrideForm({
  branch,
  editedDate,
}: {
  branch: Branch;
  editedDate?: LocalDate;
}): ReactNode {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'branchControls.overrides',
  });
  const today = useToday();
  const [updateBranch] = useUpdateBranchMutation();
  // Read once, so that a refetch cannot add dates that saving would remove.
  const [editedPeriod] = useState(() =>
    listUpcomingPeriods(branch.hoursOverrides, today).find(
      ({ firstDate }) => firstDate === editedDate,
    ),
  );
  const editedDates = editedPeriod?.dates ?? [];
  const form = useForm<OverrideValues>({
    defaultValues: {
      dates: editedDates,
      ranges: toRangeInputs(editedPeriod?.ranges),
    },
  });

  function buildOverrides({ dates, ranges }: OverrideValues): HoursOverride[] {
    const addedOverrides = dates.map(date => ({
      date,
      ranges: toOpeningRanges(ranges),
    }));
    return applyOverrideChange(
      branch.hoursOverrides,
      { removedDates: editedDates, addedOverrides },
      today,
    );
  }

  function saveOverrides(
    values: OverrideValues,
  ): ReturnType<typeof updateBranch> {
    return updateBranch({
      id: branch.id,
      branchPatch: { hoursOverrides: buildOverrides(values) },
    });
  }

  function validateDates(
    dates: LocalDate[],
    values: OverrideValues,
  ): string | undefined {
    if (dates.length === 0) {
      return t('datesRequired');
    }
    return buildOverrides(values).length > maxOverrideCount
      ? t('tooMany', { maximum: maxOverrideCount })
      : undefined;
  }

  const deletion: Deletion = {
    label: t('delete', { count: editedDates.length }),
    confirmTitle: t('deleteTitle', { count: editedDates.length }),
    confirmMessage: t('deleteMessage'),
    async onDelete() {
      await saveOverrides({ dates: [], ranges: [] }).unwrap();
      return t('deleted', { count: editedDates.length });
    },
  };

  return (
    <FormScreen
      title={t('formTitle')}
      subtitle={branch.name}
      form={form}
      onSubmit={saveOverrides}
      deletion={editedPeriod && deletion}
    >
      <Column gap="md" style={styles.cards}>
        <Card>
          <Field label={t('hours')}>
            <OpeningRangesField form={form} name="ranges" />
          </Field>
        </Card>
        <Card>
          <Controller
            control={form.control}
            name="dates"
            rules={{ validate: validateDates }}
            render={({ field: { ref, value, onChange }, fieldState }) => (
              <FocusTarget ref={ref}>
                <Field
                  label={t('dates')}
                  hint={
                    value.length > 0
                      ? t('dateCount', { count: value.length })
                      : t('datesHint')
                  }
                  error={fieldState.error?.message}
                >
                  <DateCalendar
                    today={today}
                    value={value}
                    onChange={onChange}
                  />
                </Field>
              </FocusTarget>
            )}
          />
        </Card>
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone, the cards extend into the gutter.
  cards: { width: '100%', minWidth: minCalendarWidth, alignSelf: 'center' },
});
