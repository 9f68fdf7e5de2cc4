import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../hooks/useIsOnline';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { columnStyle, layoutTokens, listContentStyle } from '../styles/layoutTokens';
import { usePalette } from '../styles/palette';
import { useThemedStyles } from '../styles/useThemedStyles';
import { AppText } from './AppText';
import { OfflineBanner } from './OfflineBanner';

const ERROR_MESSAGE_CLEARANCE = 48;

function ScrollingBody({ onRefresh, bottomInset, keyboardOffset, children }) {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[
        styles.scrollContent,
        { paddingBottom: listContentStyle.paddingBottom + bottomInset },
      ]}
      refreshControl={
        onRefresh && <RefreshControl tintColor={palette.textSecondary} {...refreshProps} />
      }
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

function ScreenFooter({ note, bottomInset, onLayout, children }) {
  const styles = useThemedStyles(createStyles);
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom: bottomInset + layoutTokens.gap }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.footerContent}
      >
        {Boolean(note) && (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {note}
          </AppText>
        )}
        {children}
      </ScrollView>
    </KeyboardStickyView>
  );
}

/**
 * The frame of every screen. `footerNote` says why the footer's action is disabled, and
 * `updatedAt` is the time of the cached data that the offline banner reports. `inputClearance` is
 * the height kept visible under a focused input. Pass `onRefresh` always or never: on Android,
 * adding it remounts the children.
 */
export function Screen({
  header,
  footer,
  footerNote,
  onRefresh,
  isScrollable = true,
  background = 'screen',
  updatedAt,
  hasTabBar,
  inputClearance = ERROR_MESSAGE_CLEARANCE,
  children,
}) {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: palette[background], paddingTop: header ? 0 : insets.top },
      ]}
    >
      {header}
      {!isOnline && <OfflineBanner updatedAt={updatedAt} />}
      {isScrollable ? (
        <ScrollingBody
          onRefresh={onRefresh}
          bottomInset={bodyInset}
          keyboardOffset={(footer ? footerHeight : 0) + inputClearance}
        >
          {children}
        </ScrollingBody>
      ) : (
        <View style={[styles.fixedBody, { paddingBottom: bodyInset }]}>{children}</View>
      )}
      {footer && (
        <ScreenFooter
          note={footerNote}
          bottomInset={bottomInset}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
        >
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    fixedBody: { ...columnStyle, flex: 1 },
    scrollContent: { ...columnStyle, ...listContentStyle, flexGrow: 1, gap: layoutTokens.gap },
    // With large text a notice can outgrow the footer, which then scrolls.
    footer: {
      maxHeight: '60%',
      backgroundColor: palette.surface,
      borderTopWidth: 1,
      borderTopColor: palette.border,
      paddingTop: layoutTokens.gap,
    },
    footerContent: { ...columnStyle, paddingHorizontal: layoutTokens.gutter, gap: 10 },
  });
