import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, minTouchSize, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Text } from './Text';

export interface SheetContentProps {
  title: string;
  /** Artwork from edge to edge, shown in place of the title. */
  hero?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Fills the window, so that content of changing height does not move the sheet. */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A handle and not a prop, because the modal passes no new props to its content after `dismiss`. */
export interface SheetContentHandle {
  /** Closing content ignores taps, so that a double tap submits once. */
  setIsClosing: (isClosing: boolean) => void;
}

export function SheetContent({
  ref,
  title,
  hero,
  footer,
  isFullHeight,
  onClose,
  children,
}: SheetContentProps & { ref: Ref<SheetContentHandle> }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isClosing, setIsClosing] = useState(false);
  const fillStyle = isFullHeight ? styles.fill : undefined;
  useImperativeHandle(ref, () => ({ setIsClosing }), []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.dialog, isClosing && styles.closing]}
    >
      <BottomSheetScrollView
        focusable
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={fillStyle}
      >
        {hero ?? (
          <View style={styles.header}>
            <View style={styles.handle} />
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
          </View>
        )}
        <Column gap="md" style={[styles.content, fillStyle]}>
          {children}
        </Column>
        <View style={{ height: footerHeight }} />
      </BottomSheetScrollView>
      <View
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        style={[
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        ]}
      >
        {footer && (
          <Column gap="sm" style={styles.footerContent}>
            {footer}
          </Column>
        )}
      </View>
      <IconButton
        icon="close"
        label={t('common.close')}
        variant={hero ? 'onImage' : 'muted'}
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
}

export const sheetCorners = {
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
};

const styles = StyleSheet.create({
  dialog: { ...sheetCorners, flex: 1, overflow: 'hidden' },
  closing: { pointerEvents: 'box-only' },
  fill: { flexGrow: 1 },
  header: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.controlOff,
  },
  title: { marginRight: minTouchSize },
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.surface,
  },
  footerContent: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  closeButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
