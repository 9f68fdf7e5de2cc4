import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerOpenSheet } from '../stores/sheetStore';
import { columnStyle, layoutTokens } from '../styles/layoutTokens';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText } from './AppText';

function PresentedSheet({
  isVisible,
  isDismissible,
  title,
  label = title,
  onClose,
  onDismiss,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef(null);

  useEffect(() => {
    if (!isVisible) {
      modalRef.current.dismiss();
      return undefined;
    }
    Keyboard.dismiss();
    modalRef.current.present();
    return registerOpenSheet();
  }, [isVisible]);

  function requestClose() {
    if (isDismissible) {
      onClose();
    }
    return true;
  }

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', requestClose);
    return () => subscription.remove();
  });

  const renderBackdrop = useCallback(
    (props) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessibilityLabel="Close"
        accessibilityHint="Closes this panel"
        style={[props.style, styles.backdrop]}
      />
    ),
    [isDismissible, styles],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose={isDismissible}
      maxDynamicContentSize={height - insets.top - layoutTokens.gutter}
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: insets.bottom + layoutTokens.cardPadding }]}
        >
          {Boolean(title) && (
            <AppText role="heading" variant="section" align="center">
              {title}
            </AppText>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// VoiceOver skips only the siblings of a modal view, so this view must be beside the navigator.
function SheetContainer({ children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

// The library's own background and handle are announced as sliders, which these sheets are not.
function SheetBackground({ style }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet sized to its content. `onClose` reports a dismissal by the user, and must clear
 * `isVisible`. The children render in a portal, outside the screen's navigation context. `label` names
 * a sheet without a `title` for screen readers.
 */
export function Sheet({ isVisible, isDismissible = true, onClose, ...props }) {
  // The modal stays mounted after `isVisible` clears, until its closing animation ends.
  const [isMounted, setIsMounted] = useState(false);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  function handleDismiss() {
    setIsMounted(false);
    if (isVisible) {
      onClose();
    }
  }

  return isMounted ? (
    <PresentedSheet
      isVisible={isVisible}
      isDismissible={isDismissible}
      onClose={onClose}
      onDismiss={handleDismiss}
      {...props}
    />
  ) : null;
}

const createStyles = (palette) =>
  StyleSheet.create({
    container: { pointerEvents: 'box-none' },
    backdrop: { backgroundColor: palette.backdrop },
    background: {
      backgroundColor: palette.surface,
      borderTopLeftRadius: layoutTokens.radius.sheet,
      borderTopRightRadius: layoutTokens.radius.sheet,
      pointerEvents: 'none',
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      marginVertical: 10,
      borderRadius: layoutTokens.radius.pill,
      backgroundColor: palette.inputBorder,
    },
    content: {
      ...columnStyle,
      paddingTop: 6,
      paddingHorizontal: layoutTokens.gutter,
      gap: layoutTokens.gap,
    },
  });
