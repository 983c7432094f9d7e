import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { limits, type ComponentGroup } from '../../../api';
import { FormSection } from '../../../components/form/FormSection';
import { Row } from '../../../components/Layout';
import { QuantityStepper } from '../../../components/QuantityStepper';
import { Text } from '../../../components/Text';

export type PickLimits = Pick<ComponentGroup, 'minPick' | 'maxPick'>;

interface PickLimitsSectionProps extends PickLimits {
  /** Receives valid limits only: a limit that passes the other one moves it too. */
  onChange: (pickLimits: PickLimits) => void;
}

export function PickLimitsSection({
  minPick,
  maxPick,
  onChange,
}: PickLimitsSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection
      title={t('menuAdmin.group.picksTitle')}
      description={t(
        minPick === 0
          ? 'menuAdmin.group.optionalHint'
          : 'menuAdmin.group.requiredHint',
      )}
    >
      <Row gap="md">
        <Text fill variant="label">
          {t('menuAdmin.group.minPick')}
        </Text>
        <QuantityStepper
          name={t('menuAdmin.group.minPick')}
          value={minPick}
          maximum={limits.PickCount.maximum}
          onChange={value =>
            onChange({ minPick: value, maxPick: Math.max(value, maxPick) })
          }
        />
      </Row>
      <Row gap="md">
        <Text fill variant="label">
          {t('menuAdmin.group.maxPick')}
        </Text>
        <QuantityStepper
          name={t('menuAdmin.group.maxPick')}
          value={maxPick}
          minimum={1}
          maximum={limits.PickCount.maximum}
          onChange={value =>
            onChange({ minPick: Math.min(value, minPick), maxPick: value })
          }
        />
      </Row>
    </FormSection>
  );
}
