import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { validateNote } from '../../components/form/validators';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FoodInformation } from '../../menu/components/FoodInformation';
import { combineFoodInformation } from '../../menu/foodInformation';
import { useAppDispatch } from '../../store/hooks';
import { createLineKey, type CartLine } from '../../store/slices/cartSlice';
import { replaceCartLine } from '../replaceCartLine';

interface LineSheetProps {
  line: CartLine;
  isOpen: boolean;
  isReadOnly: boolean;
  onEditSnack: (lineKey: string) => void;
  onClose: () => void;
}

/** A line's food information and its note for the shop. */
export function LineSheet({
  line,
  isOpen,
  isReadOnly,
  onEditSnack,
  onClose,
}: LineSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { note: line.note } });

  useEffect(() => {
    if (isOpen) {
      form.reset({ note: line.note });
    }
  }, [form, isOpen, line.note]);

  /** Passes the line's new key to `onSaved`, because the note is part of it. */
  function saveNote(onSaved: (lineKey: string) => void): Promise<void> {
    return form.handleSubmit(({ note }) => {
      const editedLine = { ...line, note: note.trim() };
      if (dispatch(replaceCartLine(line.key, editedLine))) {
        onSaved(createLineKey(editedLine));
      }
    })();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      title={line.item.name}
      footer={
        !isReadOnly && (
          <Button label={t('common.save')} onPress={() => saveNote(onClose)} />
        )
      }
    >
      {line.components.length > 0 && (
        <Text>{line.components.map(({ name }) => name).join(', ')}</Text>
      )}
      {line.item.isConfigurable && !isReadOnly && (
        <Button
          label={t('cart.line.editSnack')}
          icon="layers-outline"
          variant="tint"
          size="medium"
          onPress={() => saveNote(onEditSnack)}
        />
      )}
      <FoodInformation
        food={combineFoodInformation(line.item, line.components)}
      />
      {!isReadOnly && (
        <FormTextField
          isOptional
          form={form}
          name="note"
          validate={validateNote}
          label={t('menu.item.note')}
          placeholder={t('menu.item.notePlaceholder')}
          icon="create-outline"
          enterKeyHint="done"
          onSubmitEditing={() => saveNote(onClose)}
        />
      )}
    </Sheet>
  );
}
