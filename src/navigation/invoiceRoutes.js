import { InvoiceCaptureScreen } from '../screens/invoices/InvoiceCaptureScreen';
import { InvoiceDocumentScreen } from '../screens/invoices/InvoiceDocumentScreen';
import { InvoiceReviewScreen } from '../screens/invoices/InvoiceReviewScreen';
import { WaitingInvoicesScreen } from '../screens/invoices/WaitingInvoicesScreen';

export const invoiceRoutes = [
  { name: 'InvoiceCapture', component: InvoiceCaptureScreen },
  { name: 'WaitingInvoices', component: WaitingInvoicesScreen },
  { name: 'InvoiceReview', component: InvoiceReviewScreen },
  { name: 'InvoiceDocument', component: InvoiceDocumentScreen },
];
