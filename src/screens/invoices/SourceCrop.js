import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { InvoicePageImage } from '../../components/InvoicePageImage';
import { PressableSurface } from '../../components/PressableSurface';
import { lightPalette } from '../../styles/palette';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { INVOICE_FIELDS } from '../../utils/invoiceReview';
import { calculateCrop } from '../../utils/pageGeometry';

const CROP_HEIGHT = 56;

/** The part of the page that a field was read from. A tap opens that page. */
export function SourceCrop({ invoice, name, isFlagged }) {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const [width, setWidth] = useState(0);
  const [hasImageError, setHasImageError] = useState(false);
  const location = invoice.fieldLocations[name];
  const { pageNumber } = location;
  const { pageFrame, highlightFrame } = calculateCrop(invoice.pages[pageNumber - 1], location, {
    width,
    height: CROP_HEIGHT,
  });
  // Paper is light in both colour schemes.
  const borderColor = isFlagged ? lightPalette.warningBorder : lightPalette.primary;

  return (
    <PressableSurface
      aria-label={`See the ${INVOICE_FIELDS[name].noun} on page ${pageNumber} of the invoice`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onPress={() => navigation.navigate('InvoiceDocument', { invoiceId: invoice.id, pageNumber })}
      style={styles.viewport}
    >
      {hasImageError && (
        <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          We couldn&apos;t load the picture. Tap to open the invoice.
        </AppText>
      )}
      {!hasImageError && width > 0 && (
        <>
          <InvoicePageImage
            invoiceId={invoice.id}
            pageNumber={pageNumber}
            contentFit="fill"
            onError={() => setHasImageError(true)}
            style={[styles.page, pageFrame]}
          />
          <View style={[styles.highlight, highlightFrame, { borderColor }]} />
        </>
      )}
    </PressableSurface>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    viewport: {
      height: CROP_HEIGHT,
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: 8,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.muted,
    },
    page: { position: 'absolute' },
    highlight: { position: 'absolute', borderWidth: 2, borderRadius: 6 },
  });
