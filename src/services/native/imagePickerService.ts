import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { ImagePickerService, PickedImage } from '../types';

// Below 1, Android encodes every image as JPEG or PNG instead of copying its bytes.
const jpegQuality = 0.8;

const fileNameByMimeType: Record<string, string> = {
  'image/jpeg': 'photo.jpg',
  'image/png': 'photo.png',
  'image/webp': 'photo.webp',
};

type PickedFile = Pick<ImagePickerAsset, 'uri' | 'mimeType' | 'fileSize'>;

/** On Android, `mimeType` and `fileSize` describe the source image instead of the file at `uri`. */
function describePickedFile(asset: ImagePickerAsset): PickedFile {
  if (Platform.OS !== 'android') {
    return asset;
  }
  return {
    uri: asset.uri,
    mimeType: asset.uri.endsWith('.png') ? 'image/png' : 'image/jpeg',
  };
}

async function pickImage(): Promise<PickedImage | null> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    quality: jpegQuality,
    // Makes iOS transcode HEIC to JPEG.
    preferredAssetRepresentationMode:
      UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = result.assets?.[0];
  if (!asset) {
    return null;
  }

  const { uri, mimeType = 'unknown', fileSize } = describePickedFile(asset);
  const name = fileNameByMimeType[mimeType];
  if (!name) {
    throw new Error(
      `Picked image has mimeType ${mimeType}, expected JPEG, PNG or WebP.`,
    );
  }
  return { file: { uri, name, type: mimeType }, byteCount: fileSize };
}

export const imagePickerService: ImagePickerService = { pickImage };
