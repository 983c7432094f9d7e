import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Layout';
import { ScrollContent } from '../../components/ScrollContent';
import { Spinner } from '../../components/Spinner';
import { LiveText } from '../../components/LiveText';
import { Text } from '../../components/Text';
import { colors, radii, type Tone } from '../../theme';

const circleSize = 88;

interface PaymentStatusCardProps {
  /** Without an icon the card shows a spinner. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The card's buttons. */
  children?: ReactNode;
}

export function PaymentStatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: PaymentStatusCardProps): ReactNode {
  return (
    <ScrollContent style={styles.screen} contentContainerStyle={styles.content}>
      <Card gap="xl" padding="xl" style={styles.card}>
        <Column gap="lg" align="center">
          {icon ? (
            <IconCircle icon={icon} tone={tone} size={circleSize} />
          ) : (
            <Spinner size="large" style={styles.spinner} />
          )}
          <Column gap="sm">
            <LiveText variant="title" role="heading" align="center">
              {title}
            </LiveText>
            <Text variant="bodyLarge" color="textSecondary" align="center">
              {message}
            </Text>
          </Column>
        </Column>
        {children && <Column gap="sm">{children}</Column>}
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { justifyContent: 'center' },
  card: { borderRadius: radii.sheet },
  spinner: {
    width: circleSize,
    height: circleSize,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
});
