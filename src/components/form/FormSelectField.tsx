import { useEffect, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Field } from '../Field';
import { Sheet } from '../Sheet';
import { useDisclosure } from '../useDisclosure';
import { FocusTarget } from './FormContent';
import { OptionList } from './OptionList';
import { SelectButton } from './SelectButton';
import type { FieldOption, FormFieldProps } from './types';

interface FormSelectFieldProps<
  Values extends FieldValues,
> extends FormFieldProps<Values, string> {
  options: FieldOption<string>[];
  /** Opens the form that creates a missing option, which is then selected. */
  addAction?: { label: string; onPress: () => void };
}

/** Returns undefined unless exactly one of `options` is not in `previousOptions`. */
function findAddedValue(
  previousOptions: FieldOption<string>[],
  options: FieldOption<string>[],
): string | undefined {
  const previousValues = new Set(previousOptions.map(({ value }) => value));
  const addedOptions = options.filter(
    ({ value }) => !previousValues.has(value),
  );
  return addedOptions.length === 1 ? addedOptions[0]?.value : undefined;
}

/** A required choice of one option, made in a sheet. */
export function FormSelectField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
  addAction,
}: FormSelectFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control: form.control,
    name,
    rules: { required: t('forms.choiceRequired') },
  });
  const [optionsBeforeAdd, setOptionsBeforeAdd] =
    useState<FieldOption<string>[]>();
  const addedValue =
    optionsBeforeAdd && findAddedValue(optionsBeforeAdd, options);

  useEffect(() => {
    if (addedValue) {
      onChange(addedValue);
    }
  }, [addedValue, onChange]);

  function addOption(): void {
    setOptionsBeforeAdd(options);
    sheet.close();
    addAction?.onPress();
  }

  function selectValue(selectedValue: string): void {
    setOptionsBeforeAdd(undefined);
    onChange(selectedValue);
    sheet.close();
  }

  return (
    <FocusTarget ref={ref}>
      <Field label={label} hint={hint} error={fieldState.error?.message}>
        <SelectButton
          label={label}
          valueText={options.find(option => option.value === value)?.label}
          hasError={fieldState.invalid}
          onPress={sheet.open}
        />
      </Field>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        footer={
          addAction && (
            <Button
              label={addAction.label}
              icon="add"
              variant="tint"
              onPress={addOption}
            />
          )
        }
      >
        <OptionList options={options} value={value} onSelect={selectValue} />
      </Sheet>
    </FocusTarget>
  );
}
