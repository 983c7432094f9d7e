import { useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../theme';
import { getErrorText } from './errorText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { toneIcons } from './Notice';
import { Text } from './Text';

const toastTones = {
  success: { fill: colors.success, durationMs: 2_500 },
  info: { fill: colors.text, durationMs: 4_000 },
  danger: { fill: colors.danger, durationMs: 5_000 },
};

type ToastTone = keyof typeof toastTones;

export function showToast(message: string, tone: ToastTone = 'success'): void {
  showMessage({ message, type: tone, duration: toastTones[tone].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), 'danger');
}

export function ToastHost(): ReactNode {
  // FlashMessage does not clear its timer when it unmounts.
  useLayoutEffect(() => () => hideMessage(), []);
  return <FlashMessage position="top" MessageComponent={Toast} />;
}

function Toast({ message }: MessageComponentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const tone = message.type as ToastTone;
  return (
    <Row
      gap="sm"
      padding="lg"
      style={[
        styles.toast,
        {
          marginTop: insets.top + spacing.sm,
          backgroundColor: toastTones[tone].fill,
        },
      ]}
    >
      <Icon name={toneIcons[tone]} color="textInverse" />
      <Text fill role="alert" variant="bodyStrong" color="textInverse">
        {message.message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});
