import { limits } from '../api';
import { createLineKey, type NewCartLine } from '../store/slices/cartSlice';

type CartLimit = 'lineCount' | 'quantity';

/** Returns the limit that `lines` exceed once equal lines are merged. */
export function findExceededLimit(lines: NewCartLine[]): CartLimit | undefined {
  const quantities = new Map<string, number>();
  for (const line of lines) {
    const key = createLineKey(line);
    quantities.set(key, (quantities.get(key) ?? 0) + line.qty);
  }
  if (quantities.size > limits.LineRequests.maxItems) {
    return 'lineCount';
  }
  if (Math.max(...quantities.values()) > limits.Quantity.maximum) {
    return 'quantity';
  }
  return undefined;
}
