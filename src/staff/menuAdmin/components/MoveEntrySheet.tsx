import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '../../../components/form/OptionList';
import { Sheet } from '../../../components/Sheet';
import type { Disclosure } from '../../../components/useDisclosure';
import { moveEntry, type SortEntry } from '../sorting';

interface MoveEntrySheetProps {
  sheet: Disclosure<SortEntry>;
  entries: SortEntry[];
  onChange: (entries: SortEntry[]) => void;
}

/** Moves `sheet.value` to any index of `entries`. */
export function MoveEntrySheet({
  sheet,
  entries,
  onChange,
}: MoveEntrySheetProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'menuAdmin.sort' });
  const entry = sheet.value;
  if (!entry) {
    return null;
  }
  const labelsByTargetIndex = [
    t('toTop'),
    ...entries
      .filter(({ id }) => id !== entry.id)
      .map(({ name }) => t('after', { name })),
  ];

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('move', { name: entry.name })}
    >
      <OptionList
        options={labelsByTargetIndex.map((label, index) => ({
          value: String(index),
          label,
        }))}
        value={String(entries.findIndex(({ id }) => id === entry.id))}
        onSelect={targetIndex => {
          onChange(moveEntry(entries, entry, Number(targetIndex)));
          sheet.close();
        }}
      />
    </Sheet>
  );
}
