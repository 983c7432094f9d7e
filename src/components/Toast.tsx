import { useLayoutEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, minTouchSize, radii, shadows, spacing } from '../theme';
import { getErrorText } from './errorText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { toneIcons } from './Notice';
import { Text } from './Text';

const toastTones = {
  success: { fill: colors.success, minDurationMs: 2_500 },
  info: { fill: colors.text, minDurationMs: 4_000 },
  danger: { fill: colors.danger, minDurationMs: 5_000 },
};

const readingMsPerCharacter = 70;

/** Leaves a header's back button and its last action free. */
const sideInset = minTouchSize + spacing.md;

type ToastTone = keyof typeof toastTones;

export function showToast(message: string, tone: ToastTone = 'success'): void {
  const duration = Math.max(
    toastTones[tone].minDurationMs,
    message.length * readingMsPerCharacter,
  );
  showMessage({ message, type: tone, duration });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), 'danger');
}

export function ToastHost(): ReactNode {
  const top = useSafeAreaInsets().top + spacing.xs;
  // FlashMessage does not clear its timer when it unmounts.
  useLayoutEffect(() => () => hideMessage(), []);
  return (
    <FlashMessage
      position={{ top, left: sideInset, right: sideInset }}
      MessageComponent={Toast}
    />
  );
}

function Toast({ message }: MessageComponentProps): ReactNode {
  const tone = message.type as ToastTone;
  return (
    <Row
      gap="sm"
      padding="md"
      style={[styles.toast, { backgroundColor: toastTones[tone].fill }]}
    >
      <Icon name={toneIcons[tone]} color="textInverse" />
      <Text
        role="alert"
        variant="bodyStrong"
        color="textInverse"
        style={styles.text}
      >
        {message.message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  text: { flexShrink: 1 },
});
