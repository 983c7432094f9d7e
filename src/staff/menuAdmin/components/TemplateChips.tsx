import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';

interface TemplateChipsProps<Template> {
  templates: Template[];
  /** A template that has the name of one of these is hidden. */
  existingRecords: { name: string }[] | undefined;
  selectedName: string;
  onSelect: (template: Template) => void;
}

/** Offers common categories or groups to someone who starts a menu. */
export function TemplateChips<Template extends { name: string }>({
  templates,
  existingRecords = [],
  selectedName,
  onSelect,
}: TemplateChipsProps<Template>): ReactNode {
  const { t } = useTranslation();
  const unusedTemplates = templates.filter(template =>
    existingRecords.every(record => record.name !== template.name),
  );
  if (unusedTemplates.length === 0) {
    return null;
  }
  return (
    <Field label={t('menuAdmin.templatesLabel')}>
      <ChipGroup>
        {unusedTemplates.map(template => (
          <Chip
            key={template.name}
            role="radio"
            label={template.name}
            isSelected={template.name === selectedName}
            onPress={() => onSelect(template)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
