import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  coverIllustrations,
  productIllustrations,
  radii,
  spacing,
  type StateIllustrationKey,
} from '../../theme';
import { Button } from '../Button';
import { Field } from '../Field';
import { Row } from '../Layout';
import { Sheet } from '../Sheet';
import { OwnerImage, Thumbnail, type ImageOwner } from '../Thumbnail';
import { useDisclosure } from '../useDisclosure';
import { useIsTextLarge } from '../useIsTextLarge';
import { FocusTarget } from './FormContent';
import { IllustrationGrid } from './IllustrationGrid';
import type { FormFieldProps } from './types';
import { usePhotoUpload } from './usePhotoUpload';

/** At most one of the two is set. */
export interface ImageValue {
  imageUrl: string | null;
  illustrationKey: string | null;
}

export function toImageValue(owner: ImageOwner = {}): ImageValue {
  return {
    imageUrl: owner.imageUrl ?? null,
    illustrationKey: owner.illustrationKey ?? null,
  };
}

interface FormImageFieldProps<Values extends FieldValues> extends Pick<
  FormFieldProps<Values, ImageValue>,
  'form' | 'name'
> {
  /** Offers branch covers in place of products. */
  isCover?: boolean;
  fallback?: StateIllustrationKey;
}

/** Chooses a bundled illustration or uploads a photo. */
export function FormImageField<Values extends FieldValues>({
  form,
  name,
  isCover = false,
  fallback,
}: FormImageFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const hasWidePreview = useIsTextLarge() || isCover;
  const upload = usePhotoUpload();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control: form.control,
    name,
    rules: { validate: () => !upload.isUploading },
  });
  const image: ImageValue = value;
  const errorText =
    upload.isUploading && fieldState.invalid
      ? t('forms.image.uploading')
      : upload.errorText;

  function setImage(owner: ImageOwner): void {
    onChange(toImageValue(owner));
    upload.clearError();
    sheet.close();
  }

  return (
    <FocusTarget ref={ref}>
      <Field label={t('forms.image.label')} isOptional error={errorText}>
        {hasWidePreview && (
          <OwnerImage
            owner={image}
            fallback={fallback}
            style={styles.widePreview}
          />
        )}
        <Row gap="md">
          {!hasWidePreview && (
            <Thumbnail owner={image} fallback={fallback} size={96} />
          )}
          <Row fill wrap gap="sm">
            <Button
              label={t('forms.image.chooseIllustration')}
              icon="color-palette-outline"
              variant="tint"
              size="medium"
              disabled={upload.isUploading}
              onPress={sheet.open}
              style={styles.button}
            />
            <Button
              label={t('forms.image.uploadPhoto')}
              icon="image-outline"
              variant="secondary"
              size="medium"
              isBusy={upload.isUploading}
              onPress={() => upload.pickPhoto(setImage)}
              style={styles.button}
            />
          </Row>
        </Row>
      </Field>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('forms.image.chooseIllustration')}
        footer={
          Boolean(image.imageUrl ?? image.illustrationKey) && (
            <Button
              label={t('forms.image.remove')}
              variant="secondary"
              onPress={() => setImage({})}
            />
          )
        }
      >
        <IllustrationGrid
          illustrations={isCover ? coverIllustrations : productIllustrations}
          isWide={isCover}
          selectedKey={image.illustrationKey}
          onSelect={illustrationKey => setImage({ illustrationKey })}
        />
      </Sheet>
    </FocusTarget>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
  widePreview: {
    aspectRatio: 2.2,
    marginBottom: spacing.xs,
    borderRadius: radii.input,
  },
});
