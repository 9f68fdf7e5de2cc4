import { ActivityScreen } from '../screens/wallet/ActivityScreen';
import { AddFundsScreen } from '../screens/wallet/AddFundsScreen';
import { AutoRefillScreen } from '../screens/wallet/AutoRefillScreen';
import { LowBalanceAlertScreen } from '../screens/wallet/LowBalanceAlertScreen';
import { SavedCardsScreen } from '../screens/wallet/SavedCardsScreen';
import { StatementExportScreen } from '../screens/wallet/StatementExportScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';

export const walletTabs = [{ name: 'Wallet', component: WalletScreen }];

export const walletRoutes = [
  { name: 'Activity', component: ActivityScreen },
  { name: 'AddFunds', component: AddFundsScreen },
  { name: 'AutoRefill', component: AutoRefillScreen },
  { name: 'LowBalanceAlert', component: LowBalanceAlertScreen },
  { name: 'SavedCards', component: SavedCardsScreen },
  { name: 'StatementExport', component: StatementExportScreen },
];
