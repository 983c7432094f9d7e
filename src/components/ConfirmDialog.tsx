import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** On a phone the dialog covers toasts, so close it before showing one. */
export function ConfirmDialog({
  isOpen,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  function cancelUnlessBusy(): void {
    if (!isBusy) {
      onCancel();
    }
  }

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancelUnlessBusy}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={styles.container}
      >
        <Column gap="lg" padding="xl" style={styles.dialog}>
          <Column gap="sm" align="center">
            <IconCircle
              icon={icon}
              size={56}
              tone={isDestructive ? 'danger' : 'primary'}
            />
            <Text variant="heading" role="heading" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </Column>
          {children}
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              disabled={isBusy}
              onPress={onCancel}
            />
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
