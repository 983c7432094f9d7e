import { useState, type ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../api';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  areRangesValid,
  findRangeProblems,
  type RangeInput,
} from '../openingRanges';
import { OpeningRangeRow } from './OpeningRangeRow';

const emptyRange: RangeInput = { open: '', close: '' };

interface OpeningRangesFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, RangeInput[]>;
}

/** Edits the opening ranges of one day. No range means closed. */
export function OpeningRangesField<Values extends FieldValues>({
  form,
  name,
}: OpeningRangesFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: areRangesValid },
  });
  const value: RangeInput[] = field.value;
  const { onChange } = field;
  const [rangesBeforeClosing, setRangesBeforeClosing] = useState([emptyRange]);
  const problems = fieldState.invalid ? findRangeProblems(value) : [];
  const state = value.length > 0 ? 'open' : 'closed';

  function changeState(nextState: typeof state): void {
    if (nextState === state) {
      return;
    }
    setRangesBeforeClosing(value);
    onChange(nextState === 'open' ? rangesBeforeClosing : []);
  }

  function replaceRange(rangeIndex: number, nextRange: RangeInput): void {
    onChange(
      value.map((range, index) => (index === rangeIndex ? nextRange : range)),
    );
  }

  function removeRange(rangeIndex: number): void {
    onChange(value.filter((_, index) => index !== rangeIndex));
  }

  return (
    <Column gap="md">
      <SegmentedControl
        options={[
          { value: 'open', label: t('branchControls.hours.open') },
          { value: 'closed', label: t('branchControls.hours.closed') },
        ]}
        value={state}
        onChange={changeState}
      />
      {value.map((range, index) => (
        <OpeningRangeRow
          key={index}
          range={range}
          problems={problems[index]}
          onChange={nextRange => replaceRange(index, nextRange)}
          removal={
            value.length > 1
              ? {
                  label: t('branchControls.hours.removeRange', {
                    number: index + 1,
                  }),
                  onPress: () => removeRange(index),
                }
              : undefined
          }
        />
      ))}
      {state === 'open' && value.length < limits.OpeningRanges.maxItems && (
        <Button
          label={t('branchControls.hours.addRange')}
          icon="add"
          variant="tint"
          size="medium"
          onPress={() => onChange([...value, emptyRange])}
        />
      )}
    </Column>
  );
}
