import { validatePostcode } from '../../components/form/validators';
import { i18n } from '../../i18n';

const maxPostcodeCount = 500;

/** Returns the distinct runs of digits in `text`, whatever separates them. */
export function parsePostcodes(text: string): string[] {
  return [...new Set(text.match(/\d+/g))];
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
