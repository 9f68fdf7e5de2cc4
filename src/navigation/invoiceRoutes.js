import { InvoiceCaptureScreen } from '../screens/invoices/InvoiceCaptureScreen';
import { InvoiceDocumentScreen } from '../screens/invoices/InvoiceDocumentScreen';
import { InvoiceReviewScreen } from '../screens/invoices/InvoiceReviewScreen';

export const invoiceRoutes = [
  { name: 'InvoiceCapture', component: InvoiceCaptureScreen },
  { name: 'InvoiceReview', component: InvoiceReviewScreen },
  { name: 'InvoiceDocument', component: InvoiceDocumentScreen },
];
