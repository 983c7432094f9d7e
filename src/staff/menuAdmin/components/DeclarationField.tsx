import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { FocusTarget } from '../../../components/form/FormContent';
import { SelectButton } from '../../../components/form/SelectButton';
import type { FieldOption } from '../../../components/form/types';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDisclosure } from '../../../components/useDisclosure';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { minTouchSize, spacing } from '../../../theme';
import { toggleDeclaredValue } from '../foodValues';

interface DeclarationFieldProps {
  name: 'allergens' | 'additives';
  options: FieldOption<string>[];
}

/** A list that must be filled in or ticked as "none". It needs a `FormProvider`. */
export function DeclarationField({
  name,
  options,
}: DeclarationFieldProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const isTextLarge = useIsTextLarge();
  const Layout = isTextLarge ? Column : Row;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<typeof name, string[] | null>, typeof name>({
    name,
    rules: {
      validate: values =>
        values !== null || t(`menuAdmin.food.${name}Required`),
    },
  });
  const label = t(`food.${name}`);
  const noneLabel = t(`menuAdmin.food.${name}None`);
  const isNone = value?.length === 0;
  const selectedOptions = options.filter(option =>
    value?.includes(option.value),
  );
  const selectionText =
    selectedOptions.map(option => option.label).join(', ') || undefined;

  return (
    <FocusTarget ref={ref}>
      <Field label={label} error={fieldState.error?.message}>
        <Layout style={styles.controls}>
          <Column fill={!isTextLarge}>
            <SelectButton
              label={label}
              valueText={isNone ? t('menuAdmin.food.none') : selectionText}
              hasError={fieldState.invalid}
              onPress={sheet.open}
            />
          </Column>
          <Touchable
            role="checkbox"
            aria-label={noneLabel}
            aria-checked={isNone}
            onPress={() => onChange(isNone ? null : [])}
          >
            <Row gap="xs" style={styles.checkbox}>
              <Icon
                name={isNone ? 'checkbox' : 'square-outline'}
                size={24}
                color={isNone ? 'primaryFill' : 'textSecondary'}
              />
              <Text variant="bodyStrong">{t('menuAdmin.food.none')}</Text>
            </Row>
          </Touchable>
        </Layout>
      </Field>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}
      >
        <ChipGroup>
          {options.map(option => (
            <Chip
              key={option.value}
              label={option.label}
              isSelected={selectedOptions.includes(option)}
              onPress={() => onChange(toggleDeclaredValue(value, option.value))}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </FocusTarget>
  );
}

const styles = StyleSheet.create({
  controls: { columnGap: spacing.md },
  checkbox: { minHeight: minTouchSize },
});
