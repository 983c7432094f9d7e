import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import { RowCard } from './Card';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { NumberCircle } from './NumberCircle';
import { ProgressBar } from './ProgressBar';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

export interface ChecklistStep {
  title: string;
  description: string;
  isDone: boolean;
  /** An earlier step must be done first. */
  isBlocked?: boolean;
  onPress: () => void;
}

/** Shows the progress of a setup. Each open step leads to the screen that completes it. */
export function ChecklistCard({
  title,
  steps,
}: {
  title: string;
  steps: ChecklistStep[];
}): ReactNode {
  const { t } = useTranslation();
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <RowCard>
      <Column gap="sm" padding="lg">
        <SectionHeader title={title} />
        <ProgressBar fraction={doneCount / steps.length} />
        <Text variant="caption" color="textSecondary">
          {t('forms.checklistProgress', { doneCount, stepCount: steps.length })}
        </Text>
      </Column>
      {steps.map((step, index) =>
        step.isDone ? (
          <ListRow
            key={step.title}
            title={step.title}
            trailing={<Badge tone="success" label={t('forms.stepDone')} />}
            isDimmed
            leading={<IconCircle icon="checkmark" tone="success" size={32} />}
          />
        ) : (
          <ListRow
            key={step.title}
            title={step.title}
            subtitle={step.description}
            leading={<NumberCircle value={index + 1} />}
            isDimmed={step.isBlocked}
            onPress={step.isBlocked ? undefined : step.onPress}
          />
        ),
      )}
    </RowCard>
  );
}
