import { limits, type Language } from '../../api';
import { i18n } from '../../i18n';
import { formattersByLanguage } from '../../i18n/formatters';
import { parseInteger, parsePrice } from './parseInput';

/** Checks trimmed, non-empty text. Returns the message to show, or undefined when it is valid. */
export type Validator = (text: string) => string | undefined;

export function createLengthValidator({
  maxLength,
}: {
  maxLength: number;
}): Validator {
  return text => {
    // The server counts code points, not UTF-16 units.
    const { length } = [...text];
    return length > maxLength
      ? i18n.t('common.validation.maxLength', { maximum: maxLength, length })
      : undefined;
  };
}

export function createIntegerValidator({
  minimum,
  maximum,
}: {
  minimum: number;
  maximum: number;
}): Validator {
  return text => {
    const value = parseInteger(text);
    return value >= minimum && value <= maximum
      ? undefined
      : i18n.t('common.validation.integer', { minimum, maximum });
  };
}

function createPatternValidator(
  { pattern, maxLength = Infinity }: { pattern: string; maxLength?: number },
  messageKey: 'email' | 'phone' | 'postcode',
): Validator {
  return text =>
    text.length <= maxLength && new RegExp(pattern).test(text)
      ? undefined
      : i18n.t(`common.validation.${messageKey}`);
}

export const validateName = createLengthValidator(limits.Name);
export const validateDescription = createLengthValidator(limits.Description);
export const validateNote = createLengthValidator(limits.Note);
export const validateEmail = createPatternValidator(limits.Email, 'email');
export const validatePhone = createPatternValidator(limits.Phone, 'phone');
export const validatePostcode = createPatternValidator(
  limits.Postcode,
  'postcode',
);

export function validatePrice(text: string): string | undefined {
  const result = parsePrice(text);
  if ('problem' in result) {
    return i18n.t(`common.validation.${result.problem}`);
  }
  if (result.cents > limits.PriceCents.maximum) {
    const { formatPrice } = formattersByLanguage[i18n.language as Language];
    return i18n.t('common.validation.priceMaximum', {
      maximum: formatPrice(limits.PriceCents.maximum),
    });
  }
  return undefined;
}
