import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { spacing } from '../../../theme';

interface TemplateChipsProps<Template> {
  templates: Template[];
  selectedName: string;
  onSelect: (template: Template) => void;
}

/** Offers common categories or groups to someone who starts a menu. */
export function TemplateChips<Template extends { name: string }>({
  templates,
  selectedName,
  onSelect,
}: TemplateChipsProps<Template>): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('menuAdmin.templatesLabel')}>
      <Row wrap style={styles.chips}>
        {templates.map(template => (
          <Chip
            key={template.name}
            role="radio"
            label={template.name}
            isSelected={template.name === selectedName}
            onPress={() => onSelect(template)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
});
