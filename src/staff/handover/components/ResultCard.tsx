import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';

const toneIcons = {
  success: 'checkmark',
  info: 'gift-outline',
  warning: 'hourglass-outline',
  danger: 'close',
} as const;

const shortWindowMaxHeight = 700;

interface ResultCardProps {
  tone: keyof typeof toneIcons;
  status: string;
  children: ReactNode;
}

export function ResultCard({
  tone,
  status,
  children,
}: ResultCardProps): ReactNode {
  const isShortWindow = useWindowDimensions().height <= shortWindowMaxHeight;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(status);
  }, [status]);

  return (
    <Card gap="md">
      <Column gap="sm" align="center">
        <IconCircle
          icon={toneIcons[tone]}
          tone={tone}
          size={isShortWindow ? 44 : 64}
        />
        <Text variant="bodyStrong" color={tone} align="center">
          {status}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
