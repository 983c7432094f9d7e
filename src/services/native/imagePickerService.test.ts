import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { imagePickerService } from './imagePickerService';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

function pickAsset(platform, asset) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [asset] });
  return imagePickerService.pickImage();
}

it('resolves to null when the picker is dismissed', async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePickerService.pickImage()).toBeNull();
});

it('passes the options that transcode HEIC', async () => {
  await pickAsset('ios', { uri: 'file:///a.jpg', mimeType: 'image/jpeg' });

  const [options] = jest.mocked(launchImageLibraryAsync).mock.lastCall;
  expect(options.preferredAssetRepresentationMode).toBe('compatible');
  expect(options.quality).toBeLessThan(1);
});

it('returns the type and size that iOS reports', async () => {
  const actual = await pickAsset('ios', {
    uri: 'file:///a.webp',
    mimeType: 'image/webp',
    fileSize: 2048,
  });

  expect(actual).toEqual({
    file: { uri: 'file:///a.webp', name: 'photo.webp', type: 'image/webp' },
    byteCount: 2048,
  });
});

it('rejects a format that iOS does not transcode', async () => {
  await expect(
    pickAsset('ios', { uri: 'file:///a.gif', mimeType: 'image/gif' }),
  ).rejects.toThrow('image/gif');
});

it('describes the JPEG that Android encodes from a HEIC source', async () => {
  const actual = await pickAsset('android', {
    uri: 'file:///a.jpeg',
    mimeType: 'image/heic',
    fileSize: 2048,
  });

  expect(actual).toEqual({
    file: { uri: 'file:///a.jpeg', name: 'photo.jpg', type: 'image/jpeg' },
  });
});

it('keeps the type of a PNG on Android', async () => {
  const actual = await pickAsset('android', {
    uri: 'file:///a.png',
    mimeType: 'image/png',
  });

  expect(actual.file.type).toBe('image/png');
});
