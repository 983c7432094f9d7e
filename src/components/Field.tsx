import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="bodyStrong">
        {label}
        {isOptional && (
          <Text color="textSecondary"> · {t('common.optional')}</Text>
        )}
      </Text>
      {children}
      {error !== undefined && (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text fill role="alert" variant="caption" color="danger">
            {error}
          </Text>
        </Row>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
