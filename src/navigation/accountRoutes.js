import { BusinessPickerScreen } from '../screens/account/BusinessPickerScreen';
import { InboxScreen } from '../screens/account/InboxScreen';
import { NoAccountScreen } from '../screens/auth/NoAccountScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { DataDeletionScreen } from '../screens/settings/DataDeletionScreen';
import { SettingsMenuScreen } from '../screens/settings/SettingsMenuScreen';

export const signInRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
  { name: 'NoAccount', component: NoAccountScreen },
];

/** The screens that work without an active business. */
export const businessChoiceRoutes = [
  { name: 'BusinessPicker', component: BusinessPickerScreen },
  { name: 'DataDeletion', component: DataDeletionScreen },
];

export const accountTabs = [{ name: 'Settings', component: SettingsMenuScreen }];

export const accountRoutes = [...businessChoiceRoutes, { name: 'Inbox', component: InboxScreen }];
