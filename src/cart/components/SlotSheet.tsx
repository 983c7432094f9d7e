import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuoteRequest, SlotList } from '../../api';
import { Button } from '../../components/Button';
import { getErrorText } from '../../components/errorText';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { GridSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { capitalizeFirstLetter, useFormatters } from '../../i18n/formatters';
import { useAppDispatch } from '../../store/hooks';
import { fulfillmentChanged } from '../../store/slices/cartSlice';
import { useSlotPicker } from '../useSlotPicker';
import { DayPicker } from './DayPicker';
import { SlotGrid } from './SlotGrid';
import { SlotMessage } from './SlotMessage';

interface SlotSheetProps {
  request: QuoteRequest;
  isOpen: boolean;
  onClose: () => void;
}

export function SlotSheet({
  request,
  isOpen,
  onClose,
}: SlotSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const dispatch = useAppDispatch();
  const { query, isStale, selectedDate, selectedSlot, setSelection } =
    useSlotPicker(request, isOpen);
  const freeDueAt = selectedSlot?.reason ? undefined : selectedSlot?.dueAt;
  const hasFailed = isStale && query.error !== undefined && !query.isFetching;

  function closeSheet(): void {
    setSelection(undefined);
    onClose();
  }

  function confirmSlot(): void {
    dispatch(fulfillmentChanged({ dueAt: freeDueAt }));
    closeSheet();
  }

  const footer = (
    <>
      {selectedSlot?.reason && (
        <Notice tone="danger" message={t(`errors.${selectedSlot.reason}`)} />
      )}
      <Button
        label={
          freeDueAt
            ? capitalizeFirstLetter(
                t('cart.slots.confirm', { time: formatDayAndTime(freeDueAt) }),
              )
            : t('cart.slots.prompt')
        }
        disabled={!freeDueAt}
        onPress={confirmSlot}
      />
    </>
  );

  return (
    <Sheet
      isFullHeight
      isOpen={isOpen}
      onClose={closeSheet}
      title={t(`cart.slots.title.${request.mode}`)}
      footer={footer}
    >
      {query.data && (
        <DayPicker
          days={query.data.days}
          selectedDate={selectedDate}
          onSelect={date => setSelection({ date })}
        />
      )}
      {hasFailed && (
        <SlotMessage
          role="alert"
          illustration="counter-bell"
          message={getErrorText(query.error)}
        >
          <Button
            label={t('common.retry')}
            icon="refresh"
            size="medium"
            onPress={query.refetch}
          />
        </SlotMessage>
      )}
      {isStale && !hasFailed && (
        <GridSkeleton columnCount={4} rowCount={11} tileHeight={44} gap="sm" />
      )}
      {!isStale && query.data && (
        <DaySlots slotList={query.data}>
          <SlotGrid
            slots={query.data.data}
            selectedSlot={selectedSlot}
            onSelect={({ dueAt }) => setSelection({ dueAt })}
          />
        </DaySlots>
      )}
    </Sheet>
  );
}

/** Puts a date's grid between its opening hours and an end marker, or replaces an empty grid. */
function DaySlots({
  slotList,
  children,
}: {
  slotList: SlotList;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  if (slotList.data.length === 0) {
    return (
      <SlotMessage
        role="alert"
        illustration="paper-bag-empty"
        message={t('cart.slots.empty')}
      />
    );
  }
  const ranges = slotList.openingRanges.map(([open, close]) =>
    t('cart.slots.range', { open, close }),
  );
  return (
    <>
      {/* A closed date can still have slots, from the previous evening's range. */}
      {ranges.length > 0 && (
        <Text color="textSecondary">
          {t('cart.slots.openingHours', {
            weekday: formatPattern(slotList.date, 'dddd'),
            ranges: ranges.join(t('cart.slots.rangeSeparator')),
          })}
        </Text>
      )}
      {children}
      <SlotMessage illustration="storefront" message={t('cart.slots.end')} />
    </>
  );
}
