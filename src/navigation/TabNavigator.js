import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { accountTabs } from './accountRoutes';
import { paymentTabs } from './paymentRoutes';
import { TabBar } from './TabBar';
import { walletTabs } from './walletRoutes';

const Tab = createBottomTabNavigator();
const tabs = [...walletTabs, ...paymentTabs, ...accountTabs];

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map((tab) => (
        <Tab.Screen key={tab.name} {...tab} />
      ))}
    </Tab.Navigator>
  );
}
