import { useCallback, useEffect } from 'react';
import {
  api,
  useQuoteOrderQuery,
  type LineRequest,
  type Quote,
  type QuoteRequest,
  type RequestError,
} from '../api';
import { useConfig, useMenu } from '../store/cachedQueries';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  problemsReceived,
  selectCartItemsCents,
  selectCartLines,
  selectFulfillment,
  type CartLine,
} from '../store/slices/cartSlice';

/** The time of a pickup as soon as possible advances with the clock. */
const pollingIntervalMs = 30_000;

export interface CartTotals {
  itemsCents: number;
  /** Absent, like `totalCents`, until the server has named the fee once. */
  feeCents?: number;
  totalCents?: number;
}

export interface CartQuote {
  request: QuoteRequest;
  /** Summed on the phone, so that they follow a stepper at once. */
  totals: CartTotals;
  /** The server's quote for exactly this cart at the prices on screen. */
  quote?: Quote;
  /** May belong to the cart before its last change. For display only. */
  latestQuote?: Quote;
  /** From `latestQuote`, unless the quote for this cart has failed. */
  points?: number;
  error?: RequestError;
  /** Reloads the quote and the menu. */
  refreshQuote: () => void;
}

function buildLineRequest({
  item,
  components,
  note,
  qty,
}: CartLine): LineRequest {
  return {
    itemId: item.id,
    qty,
    componentIds: components.map(({ id }) => id),
    note: note || undefined,
  };
}

export function useCartQuote(branchId: string, addressId?: string): CartQuote {
  const dispatch = useAppDispatch();
  const lines = useAppSelector(selectCartLines);
  const itemsCents = useAppSelector(selectCartItemsCents);
  const { mode, dueAt } = useAppSelector(selectFulfillment);
  const config = useConfig().data;
  // Each menu response updates the cart's copies of its items and components.
  const menuQuery = useMenu(branchId);

  const request: QuoteRequest = {
    branchId,
    mode,
    dueAt,
    addressId: mode === 'delivery' ? addressId : undefined,
    lines: lines.map(buildLineRequest),
  };
  const {
    currentData: quote,
    data: latestQuote,
    error,
    isFetching,
  } = useQuoteOrderQuery(
    { quoteRequest: request },
    { pollingInterval: pollingIntervalMs, skipPollingIfUnfocused: true },
  );
  const hasStalePrices =
    quote?.problems.length === 0 && quote.itemsCents !== itemsCents;
  const feeCents = (latestQuote ?? config)?.feeCents;

  const refreshQuote = useCallback(() => {
    dispatch(api.util.invalidateTags([{ type: 'Menu', id: branchId }]));
  }, [branchId, dispatch]);

  useEffect(() => {
    if (hasStalePrices) {
      refreshQuote();
    }
  }, [hasStalePrices, refreshQuote]);

  useEffect(() => {
    if (quote) {
      dispatch(problemsReceived(quote.problems));
    }
  }, [quote, lines, dispatch]);

  const blockingError = hasStalePrices ? menuQuery.error : error;
  return {
    request,
    totals: {
      itemsCents,
      feeCents,
      totalCents: feeCents === undefined ? undefined : itemsCents + feeCents,
    },
    quote: hasStalePrices ? undefined : quote,
    latestQuote,
    points: (error ? quote : latestQuote)?.points,
    error: isFetching ? undefined : blockingError,
    refreshQuote,
  };
}
