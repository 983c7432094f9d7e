import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  BackHandler,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durationsMs, spacing } from '../theme';
import { DiscardDialog } from './DiscardDialog';
import {
  SheetContent,
  sheetCorners,
  type SheetContentHandle,
  type SheetContentProps,
} from './SheetContent';
import { useDisclosure } from './useDisclosure';

export const IsInSheetContext = createContext(false);

const animationConfig = { duration: durationsMs.long };
const expandedIndex = 0;
const fullHeightSnapPoints = ['100%'];
const maxWidth = 560;

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Makes Close, Back and the backdrop ask before `onClose`, and disables closing by a swipe. */
  hasUnsavedChanges?: boolean;
}

/** A bottom sheet, by default as tall as its content. The content is mounted only while the sheet is visible. */
export function Sheet({
  isOpen,
  hasUnsavedChanges = false,
  onClose,
  ...contentProps
}: SheetProps): ReactNode {
  const { isFullHeight } = contentProps;
  const modalRef = useRef<BottomSheetModal>(null);
  const contentRef = useRef<SheetContentHandle>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const discardDialog = useDisclosure();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + spacing.xl;
  const confirmClose = hasUnsavedChanges ? discardDialog.open : undefined;
  const requestClose = confirmClose ?? onClose;

  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    function setIsClosing(isClosing: boolean): void {
      contentRef.current?.setIsClosing(isClosing);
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

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <Backdrop {...props} onPress={confirmClose} />
    ),
    [confirmClose],
  );

  function handleDismiss(): void {
    setIsExpanded(false);
    onClose();
  }

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        stackBehavior="push"
        style={{ marginHorizontal: Math.max(windowWidth - maxWidth, 0) / 2 }}
        topInset={topInset}
        snapPoints={isFullHeight ? fullHeightSnapPoints : undefined}
        enableDynamicSizing={!isFullHeight}
        maxDynamicContentSize={windowHeight - topInset}
        animationConfigs={animationConfig}
        enablePanDownToClose={!hasUnsavedChanges}
        keyboardBlurBehavior="restore"
        android_keyboardInputMode="adjustResize"
        handleComponent={null}
        backdropComponent={renderBackdrop}
        backgroundComponent={Background}
        onChange={index => setIsExpanded(index === expandedIndex)}
        onDismiss={handleDismiss}
      >
        <IsInSheetContext value>
          <SheetContent
            {...contentProps}
            ref={contentRef}
            onClose={requestClose}
          />
        </IsInSheetContext>
      </BottomSheetModal>
      <DiscardDialog
        isOpen={discardDialog.isOpen}
        onDiscard={onClose}
        onClose={discardDialog.close}
      />
    </>
  );
}

/** A press closes the sheet, unless `onPress` handles it. */
function Backdrop(
  props: BottomSheetBackdropProps & { onPress?: () => void },
): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={expandedIndex}
        disappearsOnIndex={-1}
        pressBehavior={props.onPress ? expandedIndex : 'close'}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  background: { ...sheetCorners, backgroundColor: colors.surface },
});
