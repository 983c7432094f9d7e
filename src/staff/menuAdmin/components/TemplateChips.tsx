import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';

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
      <ChipGroup>
        {templates.map(template => (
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
