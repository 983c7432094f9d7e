import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { Component, ComponentGroup } from '../../api';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, minTouchSize, radii, spacing } from '../../theme';
import { useSelectionScroll } from '../useSelectionScroll';
import { countSelections, isGroupValid } from './selections';

const tabGap = 6;
const minTabWidth = 66;

interface StepTabsProps {
  groups: ComponentGroup[];
  selections: Component[];
  stepIndex: number;
  onChange: (stepIndex: number) => void;
}

export function StepTabs({
  groups,
  selections,
  stepIndex,
  onChange,
}: StepTabsProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const tabWidth = Math.max(
    (width - 2 * spacing.lg + tabGap) / groups.length - tabGap,
    minTabWidth * fontScale,
  );
  // The inset keeps the previous step in view.
  const { scrollRef, measureOption } = useSelectionScroll(
    groups[stepIndex]?.id,
    spacing.lg + tabWidth + tabGap,
  );

  function isStepComplete(group: ComponentGroup, index: number): boolean {
    return (
      isGroupValid(group, selections) &&
      (index < stepIndex || countSelections(group, selections) > 0)
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={styles.scrollView}
    >
      <Row role="tablist" style={styles.tabs}>
        {groups.map((group, index) => {
          const isCurrent = index === stepIndex;
          return (
            <Touchable
              key={group.id}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => onChange(index)}
              onLayout={event => measureOption(group.id, event)}
              style={[styles.tab, { width: tabWidth }]}
            >
              <View
                style={[
                  styles.indicator,
                  (isCurrent || isStepComplete(group, index)) &&
                    styles.filledIndicator,
                ]}
              />
              <Text
                variant={isCurrent ? 'captionStrong' : 'caption'}
                color={isCurrent ? 'primaryText' : 'textSecondary'}
                numberOfLines={1}
              >
                {group.name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: tabGap, paddingHorizontal: spacing.lg },
  tab: {
    minHeight: minTouchSize,
    gap: 6,
    paddingTop: spacing.lg,
    paddingBottom: 6,
  },
  indicator: {
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  filledIndicator: { backgroundColor: colors.primary },
});
