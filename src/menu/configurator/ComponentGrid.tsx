import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Component, ComponentGroup } from '../../api';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../theme';
import { useToday } from '../useToday';
import { ComponentTile } from './ComponentTile';
import { calculateColumnCount } from './layout';
import { countSelections, isGroupValid } from './selections';

interface ComponentGridProps {
  group: ComponentGroup;
  selections: Component[];
  onToggle: (component: Component) => void;
}

function getRuleKind({
  minPick,
  maxPick,
}: ComponentGroup): 'optional' | 'exactly' | 'range' {
  if (minPick === 0) {
    return 'optional';
  }
  return minPick === maxPick ? 'exactly' : 'range';
}

export function ComponentGrid({
  group,
  selections,
  onToggle,
}: ComponentGridProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const gridWidth = width - 2 * spacing.lg;
  const columnCount = calculateColumnCount(
    group.components,
    gridWidth / fontScale,
    spacing.sm,
  );
  const tileWidth = Math.floor(
    (gridWidth + spacing.sm) / columnCount - spacing.sm,
  );
  const count = countSelections(group, selections);
  return (
    <>
      <SectionHeader
        title={t(`configurator.rule.${getRuleKind(group)}`, {
          group: group.name,
          minimum: group.minPick,
          maximum: group.maxPick,
        })}
        trailing={
          <Badge
            label={t('configurator.selectionCount', {
              count,
              maximum: group.maxPick,
            })}
            tone={
              count > 0 && isGroupValid(group, selections)
                ? 'success'
                : 'neutral'
            }
          />
        }
      />
      <Row wrap gap="sm" align="stretch">
        {group.components.map(component => (
          <ComponentTile
            key={component.id}
            component={component}
            width={tileWidth}
            isSelected={selections.includes(component)}
            isSoldOut={component.soldOutDate === today}
            onPress={() => onToggle(component)}
          />
        ))}
      </Row>
    </>
  );
}
