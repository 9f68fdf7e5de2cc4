import { InstalmentDetailScreen } from '../screens/instalments/InstalmentDetailScreen';
import { InstalmentListScreen } from '../screens/instalments/InstalmentListScreen';
import { PaymentDetailScreen } from '../screens/payments/PaymentDetailScreen';
import { PaymentListScreen } from '../screens/payments/PaymentListScreen';
import { PaymentOptionsScreen } from '../screens/payments/PaymentOptionsScreen';
import { PaymentRescheduleScreen } from '../screens/payments/PaymentRescheduleScreen';
import { PaymentRetryScreen } from '../screens/payments/PaymentRetryScreen';

export const paymentTabs = [
  { name: 'Payments', component: PaymentListScreen },
  { name: 'Instalments', component: InstalmentListScreen },
];

export const paymentRoutes = [
  { name: 'PaymentOptions', component: PaymentOptionsScreen },
  { name: 'PaymentDetail', component: PaymentDetailScreen },
  { name: 'PaymentReschedule', component: PaymentRescheduleScreen },
  { name: 'PaymentRetry', component: PaymentRetryScreen },
  { name: 'InstalmentDetail', component: InstalmentDetailScreen },
];
