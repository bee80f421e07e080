import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabRoutes } from '@core/routes';
import { BottomInsetContext } from '@presentation/components';
import { sizes } from '@presentation/theme';
import { renderAdminGuard } from './AdminGuard';
import { TabBar, useTabBarOffset } from './TabBar';
import { tabDefinitions } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  return (
    <BottomInsetContext value={useTabBarOffset() + sizes.tabBar}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} />}
      >
        {tabDefinitions.map(({ name, component }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            layout={name === 'Admin' ? renderAdminGuard : undefined}
          />
        ))}
      </Tabs.Navigator>
    </BottomInsetContext>
  );
}
