import { Linking } from 'react-native';
import { i18n } from '../i18n';
import { showToast } from './Toast';

/** Opens `url` in another app, or says that there is none, as on a tablet that cannot call. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast(i18n.t('common.failure.link'), 'danger'),
  );
}

export function callPhoneNumber(phone: string): void {
  // After a country code, as in "+49 (0) 211", the bracketed zero is not dialled.
  openLink(`tel:${phone.replace(/(.)\(0\)/, '$1').replace(/[^\d+]/g, '')}`);
}
