import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadPhotoMutation, type UploadedImage } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { getErrorText } from '../errorText';

const maxPhotoByteCount = 15 * 1024 * 1024;

interface PhotoUpload {
  isUploading: boolean;
  errorText: string | undefined;
  pickPhoto: (onUploaded: (image: UploadedImage) => void) => Promise<void>;
  clearError: () => void;
}

export function usePhotoUpload(): PhotoUpload {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const [uploadPhoto, { isLoading: isUploading }] = useUploadPhotoMutation();
  const [errorText, setErrorText] = useState<string>();

  function clearError(): void {
    setErrorText(undefined);
  }

  async function pickPhoto(
    onUploaded: (image: UploadedImage) => void,
  ): Promise<void> {
    clearError();
    const image = await imagePicker
      .pickImage()
      .catch(() => setErrorText(t('errors.image_invalid')));
    if (!image) {
      return;
    }
    if ((image.byteCount ?? 0) > maxPhotoByteCount) {
      setErrorText(t('errors.image_too_large'));
      return;
    }
    const { data, error } = await uploadPhoto(image.file);
    if (data) {
      onUploaded(data);
    } else {
      setErrorText(getErrorText(error));
    }
  }

  return { isUploading, errorText, pickPhoto, clearError };
}
