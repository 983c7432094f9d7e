import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuoteRequest, SlotList } from '../../api';
import { Button } from '../../components/Button';
import { getErrorText } from '../../components/errorText';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { GridSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { capitalizeFirstLetter, useFormatters } from '../../i18n/formatters';
import { useMeasuredHeight } from '../../menu/useMeasuredHeight';
import { useAppDispatch } from '../../store/hooks';
import { fulfillmentChanged } from '../../store/slices/cartSlice';
import { useSlotPicker } from '../useSlotPicker';
import { DayPicker } from './DayPicker';
import { SlotGrid } from './SlotGrid';

const minSlotsHeight = 232;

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
  // The slots keep their largest height, or a date with fewer slots would move the date tiles.
  const [slotsHeight, measureSlots] = useMeasuredHeight(minSlotsHeight);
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
      <Column
        gap="md"
        onLayout={measureSlots}
        style={{ minHeight: slotsHeight }}
      >
        {hasFailed && (
          <SlotMessage
            icon="alert-circle-outline"
            message={getErrorText(query.error)}
          >
            <Button
              label={t('common.retry')}
              icon="refresh"
              variant="tint"
              size="medium"
              onPress={query.refetch}
            />
          </SlotMessage>
        )}
        {!hasFailed && !query.data && (
          <GridSkeleton columnCount={4} rowCount={5} tileHeight={44} gap="sm" />
        )}
        {!hasFailed && query.data && (
          <>
            <DaySummary slotList={query.data} />
            <SlotGrid
              slots={query.data.data}
              selectedSlot={selectedSlot}
              disabled={isStale}
              onSelect={({ dueAt }) => setSelection({ dueAt })}
            />
          </>
        )}
      </Column>
    </Sheet>
  );
}

function DaySummary({ slotList }: { slotList: SlotList }): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  if (slotList.data.length === 0) {
    return <SlotMessage icon="moon-outline" message={t('cart.slots.empty')} />;
  }
  const ranges = slotList.openingRanges.map(([open, close]) =>
    t('cart.slots.range', { open, close }),
  );
  // A closed date can still have slots, from the previous evening's range.
  return (
    ranges.length > 0 && (
      <Text color="textSecondary">
        {t('cart.slots.openingHours', {
          weekday: formatPattern(slotList.date, 'dddd'),
          ranges: ranges.join(t('cart.slots.rangeSeparator')),
        })}
      </Text>
    )
  );
}

interface SlotMessageProps {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

/** Replaces the grid when there are no slots to show. */
function SlotMessage({ icon, message, children }: SlotMessageProps): ReactNode {
  return (
    <Column gap="md" align="center" padding="lg">
      <IconCircle icon={icon} size={72} />
      <Text role="alert" color="textSecondary" align="center">
        {message}
      </Text>
      {children}
    </Column>
  );
}
