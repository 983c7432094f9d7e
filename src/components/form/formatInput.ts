import { i18n } from '../../i18n';

/** Returns a price as it is typed in the current language, or an empty text for undefined. */
export function formatPriceInput(cents: number | undefined): string {
  if (cents === undefined) {
    return '';
  }
  return new Intl.NumberFormat(i18n.language, {
    minimumFractionDigits: 2,
    useGrouping: false,
  }).format(cents / 100);
}
