import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../i18n/search';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { OptionTile, SelectionIcon } from '../OptionTile';
import { Text } from '../Text';
import { TextField } from '../TextField';
import type { FieldOption } from './types';

const minSearchableOptionCount = 9;
/** A sheet is not virtualized, so further options are reached by searching. */
const maxVisibleOptionCount = 50;

interface OptionListProps {
  options: FieldOption<string>[];
  value: string;
  onSelect: (value: string) => void;
}

export function OptionList({
  options,
  value,
  onSelect,
}: OptionListProps): ReactNode {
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
            <SelectionIcon isSelected={option.value === value} />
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
