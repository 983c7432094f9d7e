import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Order } from '../../api';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { toBerlinDate } from '../../i18n/berlinTime';
import { useFormatters } from '../../i18n/formatters';
import { colors, radii, spacing } from '../../theme';
import {
  isAbortedStatus,
  listTimelineSteps,
  type TimelineStep,
} from '../orderState';

/** Four labels share one row, so they cannot grow as far as other text. */
const maxLabelScale = 1.2;
/** Below this window width, the longest label needs more than a quarter of the row. */
const minEqualStepsWidth = 375;

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const hasEqualSteps = width / fontScale >= minEqualStepsWidth;
  const steps = listTimelineSteps(order);

  // A time without its date would be read as a time on the due date.
  function formatStepTime(reachedAt: string): string {
    return toBerlinDate(reachedAt) === toBerlinDate(order.dueAt)
      ? formatTime(reachedAt)
      : formatDate(reachedAt);
  }

  return (
    <Row align="flex-start" style={styles.timeline}>
      {steps.map((step, stepIndex) => {
        const label = t(`common.orderStatus.${step.status}`);
        const time = step.reachedAt && formatStepTime(step.reachedAt);
        return (
          <Column
            key={step.status}
            accessible
            role="group"
            aria-label={`${label}: ${time ?? t('orders.detail.stepPending')}`}
            style={[
              styles.step,
              label.includes(' ') && styles.multiWordStep,
              hasEqualSteps && styles.equalStep,
            ]}
          >
            <Row style={styles.track}>
              <Connector target={stepIndex > 0 ? step : undefined} />
              <StepMarker step={step} number={stepIndex + 1} />
              <Connector target={steps[stepIndex + 1]} />
            </Row>
            <Text
              variant={time ? 'captionStrong' : 'caption'}
              color={time ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={maxLabelScale}
            >
              {label}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={maxLabelScale}
            >
              {time}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

/** Half of the line that leads to `target`. Without a target it only takes up the space. */
function Connector({ target }: { target?: TimelineStep }): ReactNode {
  return (
    <View
      style={[
        styles.connector,
        target && (target.reachedAt ? styles.reached : styles.pending),
      ]}
    />
  );
}

function StepMarker({
  step,
  number,
}: {
  step: TimelineStep;
  number: number;
}): ReactNode {
  if (!step.reachedAt) {
    return (
      <View style={[styles.marker, styles.pending]}>
        <Text
          variant="captionStrong"
          color="textSecondary"
          allowFontScaling={false}
        >
          {number}
        </Text>
      </View>
    );
  }
  const isAborted = isAbortedStatus(step.status);
  const abortedIcon = step.status === 'refunded' ? 'arrow-undo' : 'close';
  return (
    <View style={[styles.marker, isAborted ? styles.aborted : styles.reached]}>
      <Icon
        name={isAborted ? abortedIcon : 'checkmark'}
        size={18}
        color="textInverse"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.xs, paddingVertical: spacing.lg },
  step: { flexGrow: 1, flexShrink: 1, minWidth: '17%' },
  // Wraps its label, which would otherwise shrink the other steps below their longest word.
  multiWordStep: { flexBasis: '25%' },
  equalStep: { flexBasis: 0 },
  track: { marginBottom: spacing.xs },
  connector: { flex: 1, height: 2 },
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  reached: { backgroundColor: colors.primary },
  pending: { backgroundColor: colors.border },
  aborted: { backgroundColor: colors.textSecondary },
});
