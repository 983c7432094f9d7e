import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../i18n/search';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { OptionTile } from '../OptionTile';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { useDisclosure } from '../useDisclosure';
import { FocusTarget } from './FormContent';
import { SelectButton } from './SelectButton';
import type { FieldOption, FormFieldProps } from './types';

const minSearchableOptionCount = 9;
/** A sheet is not virtualized, so further options are reached by searching. */
const maxVisibleOptionCount = 50;

/** A required choice of one option, made in a sheet. */
export function FormSelectField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: FormFieldProps<Values, string> & {
  options: FieldOption<string>[];
}): ReactNode {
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

  function selectValue(selectedValue: string): void {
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
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
        <OptionList options={options} value={value} onSelect={selectValue} />
      </Sheet>
    </FocusTarget>
  );
}

interface OptionListProps {
  options: FieldOption<string>[];
  value: string;
  onSelect: (value: string) => void;
}

function OptionList({ options, value, onSelect }: OptionListProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(option => matchesSearch(search, option.label));
  return (
    <Column gap="sm">
      {options.length >= minSearchableOptionCount && (
        <TextField
          label={t('forms.search')}
          icon="search"
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          enterKeyHint="search"
        />
      )}
      {matches.slice(0, maxVisibleOptionCount).map(option => (
        <OptionTile
          key={option.value}
          accessibilityLabel={option.label}
          isSelected={option.value === value}
          onPress={() => onSelect(option.value)}
        >
          <Row gap="sm">
            <Text fill variant="label">
              {option.label}
            </Text>
            {option.value === value && (
              <Icon name="checkmark-circle" color="primaryFill" />
            )}
          </Row>
        </OptionTile>
      ))}
      {matches.length === 0 && (
        <Notice tone="neutral" message={t('forms.noResultsTitle')} />
      )}
      {matches.length > maxVisibleOptionCount && (
        <Notice tone="neutral" message={t('forms.moreOptions')} />
      )}
    </Column>
  );
}
