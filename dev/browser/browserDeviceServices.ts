import type {
  ConnectivityService,
  ImagePickerService,
  LocationService,
} from '../../src/services/types';
import type { AsyncStorage } from '../fakes/fakeStorage';

/** sessionStorage is per tab, so two tabs can hold two roles. */
export const browserStorage: AsyncStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
};

export const browserConnectivity: ConnectivityService = {
  onChange(handler) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    window.addEventListener('online', () => handler(true), options);
    window.addEventListener('offline', () => handler(false), options);
    handler(navigator.onLine);
    return () => subscription.abort();
  },
};

export const browserLocation: LocationService = {
  getPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
      ),
    ),
};

export const browserImagePicker: ImagePickerService = {
  pickImage: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { file, byteCount: file.size } : null);
      };
      input.click();
    }),
};
