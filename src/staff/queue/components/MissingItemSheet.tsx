import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { OrderLine, StaffOrder } from '../../../api';
import { Field } from '../../../components/Field';
import { FormSheet } from '../../../components/form/FormSheet';
import { Column, Row } from '../../../components/Layout';
import { OptionTile, SelectionIcon } from '../../../components/OptionTile';
import { QuantityStepper } from '../../../components/QuantityStepper';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useFormatters } from '../../../i18n/formatters';
import { useAppDispatch } from '../../../store/hooks';
import { formatComponentNames } from '../orderText';
import { refundOrderLine } from '../orderThunks';
import { getMaxRefundQty, getRemainingQty } from '../queueRules';
import type { OrderOverlayProps } from '../useOrderDisclosure';
import { CustomerNote } from './CustomerNote';

function getDefaultLineId({ lines }: StaffOrder): string {
  const [firstLine] = lines;
  return firstLine && lines.length === 1 ? firstLine.id : '';
}

export function MissingItemSheet({
  order,
  isOpen,
  onClose,
}: OrderOverlayProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'queue.missingItem' });
  const { formatPrice } = useFormatters();
  const dispatch = useAppDispatch();
  // A retry after a lost response repeats `refundId`, so the server refunds once.
  const [refundId, setRefundId] = useState(() => createUuid());
  const form = useForm({ values: { lineId: getDefaultLineId(order), qty: 1 } });
  const qty = useWatch({ control: form.control, name: 'qty' });
  const {
    field: lineField,
    fieldState: { error: lineError },
    formState: { isSubmitting },
  } = useController({
    control: form.control,
    name: 'lineId',
    rules: { required: t('itemRequired') },
  });
  const selectedLine = order.lines.find(({ id }) => id === lineField.value);
  const lines = order.lines.filter(
    line => line === selectedLine || getRemainingQty(line) > 0,
  );
  const amount = formatPrice(qty * (selectedLine?.unitCents ?? 0));

  function selectUnits(line: OrderLine, nextQty: number): void {
    if (!isSubmitting && (line !== selectedLine || nextQty !== qty)) {
      // `setValue` leaves the form clean, so closing the sheet needs no confirmation.
      form.setValue('lineId', line.id, { shouldValidate: true });
      form.setValue('qty', nextQty);
      setRefundId(createUuid());
    }
  }

  function closeSheet(): void {
    setRefundId(createUuid());
    onClose();
  }

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('title', { number: order.orderNumber })}
      form={form}
      submitLabel={selectedLine ? t('confirm', { amount }) : t('refund')}
      onSubmit={values =>
        dispatch(
          refundOrderLine(
            order.id,
            { id: refundId, ...values },
            t('done', { amount }),
          ),
        )
      }
    >
      {() => (
        <>
          <Field label={t('item')} hint={t('hint')} error={lineError?.message}>
            <Column role="radiogroup" aria-label={t('item')} gap="sm">
              {lines.map(line => (
                <LineOption
                  key={line.id}
                  line={line}
                  isSelected={line === selectedLine}
                  onPress={() =>
                    selectUnits(line, line === selectedLine ? qty : 1)
                  }
                />
              ))}
            </Column>
          </Field>
          {selectedLine && (
            <Row gap="md">
              <Text fill variant="bodyStrong">
                {t('quantity')}
              </Text>
              <QuantityStepper
                name={t('quantity')}
                size="large"
                value={qty}
                minimum={1}
                maximum={getMaxRefundQty(order, selectedLine)}
                onChange={nextQty => selectUnits(selectedLine, nextQty)}
              />
            </Row>
          )}
        </>
      )}
    </FormSheet>
  );
}

interface LineOptionProps {
  line: OrderLine;
  isSelected: boolean;
  onPress: () => void;
}

function LineOption({ line, isSelected, onPress }: LineOptionProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <OptionTile isSelected={isSelected} onPress={onPress}>
      <Row gap="md">
        {!isTextLarge && <Thumbnail owner={line} size={40} />}
        <Column fill>
          <Text variant="label">
            {getRemainingQty(line)} × {line.name}
          </Text>
          {line.components.length > 0 && (
            <Text color="textSecondary">{formatComponentNames(line)}</Text>
          )}
          <CustomerNote note={line.note} />
        </Column>
        <SelectionIcon isSelected={isSelected} />
      </Row>
    </OptionTile>
  );
}
