import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TAB_DEFINITIONS, TabBar } from '../../../components/shell/TabBar';
import { TabScene } from '../../../components/shell/TabScene';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_DEFINITIONS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
