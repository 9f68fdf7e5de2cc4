import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../styles/useThemedStyles';
import { DocumentThumbnail } from './DocumentThumbnail';
import { InvoicePageImage } from './InvoicePageImage';

/** The first page covers a drawing, which stays visible while there is no image. */
export function InvoiceThumbnail({ invoice }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden>
      <DocumentThumbnail />
      {invoice?.pages?.length > 0 && (
        <InvoicePageImage
          invoiceId={invoice.id}
          pageNumber={1}
          contentPosition="top"
          style={[StyleSheet.absoluteFill, styles.page]}
        />
      )}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    page: { borderRadius: 6, borderWidth: 1, borderColor: palette.inputBorder },
  });
