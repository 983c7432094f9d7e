import type { Menu, Order, OrderLine } from '../api';
import {
  createLineKey,
  findMenuComponent,
  findMenuItem,
  markPriceChange,
  type CartLine,
  type NewCartLine,
} from '../store/slices/cartSlice';

interface ReorderPlan {
  lines: NewCartLine[];
  missingNames: string[];
}

function rebuildLine(line: OrderLine, menu: Menu): NewCartLine | undefined {
  const item = findMenuItem(menu, line.itemId);
  const components = line.components
    .flatMap(({ componentId }) => findMenuComponent(menu, componentId) ?? [])
    .filter(component => component.available);
  if (!item?.available || components.length < line.components.length) {
    return undefined;
  }
  return markPriceChange(
    { item, components, note: line.note ?? '', qty: line.qty },
    line.unitCents,
  );
}

/** Rebuilds an order from today's menu. A sold-out line stays, because another date can have it. */
export function planReorder(order: Order, menu: Menu): ReorderPlan {
  const plan: ReorderPlan = { lines: [], missingNames: [] };
  for (const orderLine of order.lines) {
    const line = rebuildLine(orderLine, menu);
    if (line) {
      plan.lines.push(line);
    } else {
      const componentNames = orderLine.components
        .map(({ name }) => name)
        .join(', ');
      plan.missingNames.push(
        componentNames
          ? `${orderLine.name} (${componentNames})`
          : orderLine.name,
      );
    }
  }
  return plan;
}

/** Subtracts the quantities in `cartLines`, so that a repeated reorder is idempotent. */
export function subtractCartLines(
  lines: NewCartLine[],
  cartLines: CartLine[],
): NewCartLine[] {
  return lines
    .map(line => {
      const cartLine = cartLines.find(({ key }) => key === createLineKey(line));
      return { ...line, qty: line.qty - (cartLine?.qty ?? 0) };
    })
    .filter(({ qty }) => qty > 0);
}
