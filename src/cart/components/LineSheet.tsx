import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { validateNote } from '../../components/form/validators';
import { Sheet } from '../../components/Sheet';
import { FoodInformation } from '../../menu/components/FoodInformation';
import { combineFoodInformation } from '../../menu/foodInformation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  lineReplaced,
  selectCartLines,
  type CartLine,
} from '../../store/slices/cartSlice';
import { findExceededLimit } from '../cartLimits';

interface LineSheetProps {
  line: CartLine;
  isOpen: boolean;
  isReadOnly: boolean;
  onEditSnack: () => void;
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
  const lines = useAppSelector(selectCartLines);
  const form = useForm({ defaultValues: { note: line.note } });

  useEffect(() => form.reset({ note: line.note }), [form, line.key, line.note]);

  const saveNote = form.handleSubmit(({ note }) => {
    const editedLine = { ...line, note: note.trim() };
    // With its new note the line can merge into an equal one.
    const otherLines = lines.filter(({ key }) => key !== line.key);
    const exceededLimit = findExceededLimit([...otherLines, editedLine]);
    if (exceededLimit) {
      form.setError('note', { message: t(`cart.addRefused.${exceededLimit}`) });
      return;
    }
    dispatch(lineReplaced({ key: line.key, line: editedLine }));
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={line.item.name}
      footer={
        !isReadOnly && <Button label={t('common.save')} onPress={saveNote} />
      }
    >
      {line.item.isConfigurable && !isReadOnly && (
        <Button
          label={t('cart.line.editSnack')}
          icon="layers-outline"
          variant="tint"
          size="medium"
          onPress={onEditSnack}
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
          onSubmitEditing={() => saveNote()}
        />
      )}
    </Sheet>
  );
}
