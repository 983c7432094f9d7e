type PriceParseResult =
  { cents: number } | { problem: 'price' | 'priceDecimals' };

/** Parses a price typed with a comma or a dot, such as "2,4", "2.40", "3,-" or " 1,15 € ". */
export function parsePrice(text: string): PriceParseResult {
  const amount = text
    .replace(/€|euro?/gi, '')
    .trim()
    .replace(/[.,][-–]+$/, '');
  const [, euros = '', decimals = ''] =
    /^(\d*)(?:[.,](\d*))?$/.exec(amount) ?? [];
  if (euros === '' && decimals === '') {
    return { problem: 'price' };
  }
  if (decimals.length > 2) {
    return { problem: 'priceDecimals' };
  }
  return { cents: Number(euros) * 100 + Number(decimals.padEnd(2, '0')) };
}

/** Returns the cents of a text that `validatePrice` has accepted. */
export function parseValidPrice(text: string): number {
  const result = parsePrice(text);
  if ('problem' in result) {
    throw new Error(
      `parseValidPrice received a text with the problem ${result.problem}`,
    );
  }
  return result.cents;
}

/** Parses an integer, with or without thousands separators. Returns NaN for anything else. */
export function parseInteger(text: string): number {
  const trimmedText = text.trim();
  return /^(\d+|[1-9]\d{0,2}([.,\s]\d{3})+)$/.test(trimmedText)
    ? Number(trimmedText.replace(/\D/g, ''))
    : NaN;
}
