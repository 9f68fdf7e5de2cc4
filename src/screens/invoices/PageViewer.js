import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { InvoicePageImage } from '../../components/InvoicePageImage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePageZoom } from '../../hooks/usePageZoom';
import { getCardStyle, layoutTokens } from '../../styles/layoutTokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { fitPage } from '../../utils/pageGeometry';

const A4_PAGE = { width: 210, height: 297 };
const ZOOM_STEP = 1.75;

/** Shows the pages of `invoice`, or the one image at `storedUri`, with zoom. */
export function PageViewer({ invoice, storedUri, pageCount, initialPageNumber = 1 }) {
  const styles = useThemedStyles(createStyles);
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [storedImageSize, setStoredImageSize] = useState(A4_PAGE);
  const [hasImageError, setHasImageError] = useState(false);
  const pageSize = fitPage(invoice?.pages[pageNumber - 1] ?? storedImageSize, viewport);
  const { gesture, zoomStyle, zoomBy, resetZoom } = usePageZoom(pageSize, viewport, turnPage);
  const pageLabel = `Invoice page ${pageNumber} of ${pageCount}`;
  useAnnouncement(pageLabel);

  function turnPage(offset) {
    setPageNumber((current) => Math.min(pageCount, Math.max(1, current + offset)));
    setHasImageError(false);
  }

  function handleTurnPress(offset) {
    resetZoom();
    turnPage(offset);
  }

  const imageProps = {
    accessible: true,
    accessibilityLabel: pageLabel,
    // A downscaled image would blur when zoomed.
    allowDownscaling: false,
    contentFit: 'fill',
    draggable: false,
    onError: () => setHasImageError(true),
    style: styles.image,
  };

  return (
    <>
      {hasImageError ? (
        <EmptyState
          icon="image-outline"
          tone="neutral"
          title="We couldn't load this page"
          message="Check your connection and try again."
          actionLabel="Try again"
          onAction={() => setHasImageError(false)}
        />
      ) : (
        <GestureDetector gesture={gesture}>
          <View style={styles.stage} collapsable={false}>
            <View
              style={styles.viewport}
              onLayout={(event) => setViewport(event.nativeEvent.layout)}
            >
              <Animated.View style={[styles.page, pageSize, zoomStyle]}>
                {invoice ? (
                  <InvoicePageImage
                    key={pageNumber}
                    invoiceId={invoice.id}
                    pageNumber={pageNumber}
                    {...imageProps}
                  />
                ) : (
                  <Image
                    source={storedUri}
                    cachePolicy="memory"
                    onLoad={(event) => setStoredImageSize(event.source)}
                    {...imageProps}
                  />
                )}
              </Animated.View>
            </View>
          </View>
        </GestureDetector>
      )}
      <View style={styles.toolbar}>
        {pageCount > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label="Previous page"
              disabled={pageNumber === 1}
              onPress={() => handleTurnPress(-1)}
            />
            <AppText variant="calloutStrong" isTabular maxFontSizeMultiplier={1.3}>
              {pageNumber} of {pageCount}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label="Next page"
              disabled={pageNumber === pageCount}
              onPress={() => handleTurnPress(1)}
            />
            <View style={styles.separator} />
          </>
        )}
        <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
      </View>
    </>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    stage: { flex: 1, padding: layoutTokens.gap, overflow: 'hidden' },
    viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    page: { position: 'absolute', backgroundColor: palette.track, boxShadow: palette.pageShadow },
    image: { flex: 1 },
    toolbar: {
      ...getCardStyle(palette),
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      marginVertical: layoutTokens.gap,
      paddingHorizontal: 6,
      borderRadius: layoutTokens.radius.pill,
    },
    separator: { width: 1, height: 24, marginHorizontal: 4, backgroundColor: palette.border },
  });
