import type { Deletion as DeletionResponse } from '../../api';
import { i18n } from '../../i18n';
import type { Deletion } from './DeleteButton';

export type DeleteRecord = (args: { id: string }) => {
  unwrap: () => Promise<unknown>;
};

/** Returns the `deletion` of a `FormScreen`, or undefined while the form creates its record. */
export function createDeletion(
  record: { id: string; name: string } | undefined,
  deleteRecord: DeleteRecord,
  texts: Pick<Deletion, 'label' | 'confirmMessage'>,
): Deletion | undefined {
  if (!record) {
    return undefined;
  }
  const { id, name } = record;
  return {
    ...texts,
    confirmTitle: i18n.t('forms.deleteTitle', { name }),
    onDelete: async () => {
      // Only a town, shop or branch answers with a body.
      const response = (await deleteRecord({ id }).unwrap()) as
        DeletionResponse | undefined;
      return i18n.t(`forms.${response?.outcome ?? 'deleted'}`, { name });
    },
  };
}
