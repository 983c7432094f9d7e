import type { ReactNode } from 'react';
import { Card } from '../Card';
import { Column } from '../Layout';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';

interface FormSectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** A card of related fields in a long form. */
export function FormSection({
  title,
  description,
  children,
}: FormSectionProps): ReactNode {
  return (
    <Card gap="lg">
      <Column gap="xxs">
        <SectionHeader title={title} />
        {description !== undefined && (
          <Text color="textSecondary">{description}</Text>
        )}
      </Column>
      {children}
    </Card>
  );
}
