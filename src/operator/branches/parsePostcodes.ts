import { validatePostcode } from '../../components/form/validators';
import { i18n } from '../../i18n';

const maxPostcodeCount = 500;
const postcodeLength = 5;
const rangePattern =
  /\b(\d{5})[ \t\u00a0]*(?:[-–—]|bis|to)[ \t\u00a0]*(\d{5})\b/gi;

function expandRange(_range: string, first: string, last: string): string {
  const start = Math.min(Number(first), Number(last));
  const end = Math.max(Number(first), Number(last));
  return Array.from({ length: end - start + 1 }, (_, offset) =>
    String(start + offset).padStart(postcodeLength, '0'),
  ).join(' ');
}

/** Returns the distinct runs of digits in `text`, whatever separates them. A range such as "40210-40215" is expanded. */
export function parsePostcodes(text: string): string[] {
  return [...new Set(text.replace(rangePattern, expandRange).match(/\d+/g))];
}

export function validatePostcodes(text: string): string | undefined {
  const postcodes = parsePostcodes(text);
  if (postcodes.length === 0) {
    return i18n.t('common.validation.postcode');
  }
  if (postcodes.length > maxPostcodeCount) {
    return i18n.t('operator.branch.tooManyPostcodes', {
      maximum: maxPostcodeCount,
    });
  }
  const postcode = postcodes.find(validatePostcode);
  return postcode && i18n.t('operator.branch.postcodeInvalid', { postcode });
}
