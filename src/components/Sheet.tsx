import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durationsMs, minTouchSize, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Text } from './Text';

export const IsInSheetContext = createContext(false);

const animationConfig = { duration: durationsMs.long };

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Artwork from edge to edge, shown in place of the title. */
  hero?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. The content is mounted only while the sheet is visible. */
export function Sheet({
  isOpen,
  onClose,
  title,
  hero,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const modalRef = useRef<BottomSheetModal>(null);
  const dialogRef = useRef<DialogHandle>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const topInset = insets.top + spacing.xl;

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    function setIsClosing(isClosing: boolean): void {
      dialogRef.current?.setIsClosing(isClosing);
    }
    Keyboard.dismiss();
    setIsClosing(false);
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => {
      subscription.remove();
      setIsClosing(true);
    };
  }, [isOpen]);

  // The modal gets stuck if it is dismissed before it has expanded, or after a gesture closed it.
  useEffect(() => {
    if (!isOpen && isExpanded) {
      modalRef.current?.dismiss();
    }
  }, [isOpen, isExpanded]);

  function handleDismiss(): void {
    setIsExpanded(false);
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      maxDynamicContentSize={windowHeight - topInset}
      animationConfigs={animationConfig}
      keyboardBlurBehavior="restore"
      android_keyboardInputMode="adjustResize"
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      onChange={index => setIsExpanded(index >= 0)}
      onDismiss={handleDismiss}
    >
      <IsInSheetContext value>
        <Dialog ref={dialogRef} title={title}>
          <BottomSheetScrollView focusable keyboardShouldPersistTaps="handled">
            {hero ?? (
              <View style={styles.header}>
                <View style={styles.handle} />
                <Text variant="title" role="heading" style={styles.title}>
                  {title}
                </Text>
              </View>
            )}
            <Column gap="md" style={styles.content}>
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
        </Dialog>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

interface DialogHandle {
  setIsClosing: (isClosing: boolean) => void;
}

/**
 * Ignores taps while the sheet closes, so that a double tap submits once. It has a handle because
 * the modal passes no new props to its content after `dismiss`.
 */
function Dialog({
  ref,
  title,
  children,
}: {
  ref: Ref<DialogHandle>;
  title: string;
  children: ReactNode;
}): ReactNode {
  const [isClosing, setIsClosing] = useState(false);
  useImperativeHandle(ref, () => ({ setIsClosing }), []);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.dialog, isClosing && styles.closing]}
    >
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

const topCorners = {
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
};

const styles = StyleSheet.create({
  background: { ...topCorners, backgroundColor: colors.surface },
  dialog: { ...topCorners, flex: 1, overflow: 'hidden' },
  closing: { pointerEvents: 'box-only' },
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
