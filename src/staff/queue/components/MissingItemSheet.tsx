import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  useRefundOrderLineMutation,
  type NewLineRefund,
  type OrderLine,
  type StaffOrder,
} from '../../../api';
import { Button } from '../../../components/Button';
import { getErrorText } from '../../../components/errorText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { OptionTile } from '../../../components/OptionTile';
import { QuantityStepper } from '../../../components/QuantityStepper';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Thumbnail } from '../../../components/Thumbnail';
import { useFormatters } from '../../../i18n/formatters';
import { useAppDispatch } from '../../../store/hooks';
import { formatComponentNames } from '../orderText';
import { reportRefund } from '../orderThunks';
import { getMaxRefundQty, getRemainingQty } from '../queueRules';
import type { OrderDisclosure } from '../useOrderDisclosure';

export function MissingItemSheet({
  disclosure,
}: {
  disclosure: OrderDisclosure;
}): ReactNode {
  const { t } = useTranslation();
  const { isOpen, close, value: order } = disclosure;
  return (
    order && (
      <Sheet
        isOpen={isOpen}
        onClose={close}
        title={t('queue.missingItem.title', { number: order.orderNumber })}
      >
        <MissingItemForm key={order.id} order={order} onRefunded={close} />
      </Sheet>
    )
  );
}

function MissingItemForm({
  order,
  onRefunded,
}: {
  order: StaffOrder;
  onRefunded: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const dispatch = useAppDispatch();
  const [refundOrderLine, { error, isLoading }] = useRefundOrderLineMutation();
  const [refund, setRefund] = useState<NewLineRefund>();
  const lines = order.lines.filter(line => getRemainingQty(line) > 0);
  const selectedLine = lines.find(line => line.id === refund?.lineId);
  const amount = formatPrice(
    (refund?.qty ?? 0) * (selectedLine?.unitCents ?? 0),
  );

  // The id changes only with the selection, so a retry after a lost response refunds once.
  function selectUnits(lineId: string, qty: number): void {
    if (!isLoading && (lineId !== refund?.lineId || qty !== refund.qty)) {
      setRefund({ id: createUuid(), lineId, qty });
    }
  }

  async function submitRefund(newLineRefund: NewLineRefund): Promise<void> {
    const { data } = await refundOrderLine({ id: order.id, newLineRefund });
    if (data) {
      onRefunded();
      dispatch(reportRefund(data, t('queue.missingItem.done', { amount })));
    }
  }

  return (
    <>
      <Text color="textSecondary">{t('queue.missingItem.hint')}</Text>
      <Column role="radiogroup" gap="sm">
        {lines.map(line => (
          <LineOption
            key={line.id}
            line={line}
            isSelected={line === selectedLine}
            onPress={() => selectUnits(line.id, 1)}
          />
        ))}
      </Column>
      {refund && selectedLine && (
        <Row gap="md">
          <Text fill variant="label">
            {t('queue.missingItem.quantity')}
          </Text>
          <QuantityStepper
            name={t('queue.missingItem.quantity')}
            size="large"
            value={refund.qty}
            minimum={1}
            maximum={getMaxRefundQty(order, selectedLine)}
            onChange={qty => selectUnits(selectedLine.id, qty)}
          />
        </Row>
      )}
      {error && <Notice tone="danger" message={getErrorText(error)} />}
      <Button
        label={
          selectedLine
            ? t('queue.missingItem.confirm', { amount })
            : t('queue.missingItem.choose')
        }
        disabled={!selectedLine}
        isBusy={isLoading}
        onPress={() => refund && submitRefund(refund)}
      />
    </>
  );
}

interface LineOptionProps {
  line: OrderLine;
  isSelected: boolean;
  onPress: () => void;
}

function LineOption({ line, isSelected, onPress }: LineOptionProps): ReactNode {
  return (
    <OptionTile isSelected={isSelected} onPress={onPress}>
      <Row gap="md">
        <Thumbnail owner={line} size={40} />
        <Column fill>
          <Text variant="label">
            {getRemainingQty(line)} × {line.name}
          </Text>
          {line.components.length > 0 && (
            <Text color="textSecondary">{formatComponentNames(line)}</Text>
          )}
        </Column>
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          color={isSelected ? 'primaryFill' : 'inputBorder'}
        />
      </Row>
    </OptionTile>
  );
}
