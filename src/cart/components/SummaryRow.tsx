import type { ReactNode } from 'react';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';

interface SummaryRowProps {
  label: string;
  /** Small text after the label. */
  hint?: string;
  value: string;
  isTotal?: boolean;
}

export function SummaryRow({
  label,
  hint,
  value,
  isTotal,
}: SummaryRowProps): ReactNode {
  return (
    <Row
      accessible
      role="group"
      aria-label={[label, hint, value].filter(Boolean).join(' ')}
      gap="md"
    >
      <Text
        fill
        variant={isTotal ? 'label' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
      >
        {label}
        {hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {` ${hint}`}
          </Text>
        )}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'body'}
        color={isTotal ? 'primaryText' : 'text'}
      >
        {value}
      </Text>
    </Row>
  );
}
