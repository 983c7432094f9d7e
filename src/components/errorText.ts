import { isApiError } from '../api';
import { i18n } from '../i18n';

/** Returns the cause of a failed request in the person's language. */
export function getErrorText(error: unknown): string {
  const fallbackText = i18n.t('errors.internal_error');
  if (!isApiError(error)) {
    return fallbackText;
  }
  if (error.kind !== 'response') {
    return i18n.t(`common.failure.${error.kind}`);
  }
  // A newer server can send a code that this release does not know.
  return i18n.t(`errors.${error.body.code}`, { defaultValue: fallbackText });
}
