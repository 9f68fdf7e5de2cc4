import { Image } from 'expo-image';

import { useInvoicePageSource } from '../hooks/useInvoices';

/** Other props reach expo-image. The memory-only cache leaves no invoice on disk after sign-out. */
export function InvoicePageImage({ invoiceId, pageNumber, ...props }) {
  const source = useInvoicePageSource(invoiceId, pageNumber);
  return <Image source={source} cachePolicy="memory" accessibilityLabel="" {...props} />;
}
