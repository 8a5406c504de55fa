import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TAB_DEFINITIONS, TabBar } from '../../../components/shell/TabBar';
import { TabScene } from '../../../components/shell/TabScene';
import { FocusScope } from '../../../components/ui/FocusScope';
import { usePreloadedTabCount } from '../../../hooks/usePreloadedTabCount';

export default function TabsLayout(): ReactElement {
  const preloadedTabCount = usePreloadedTabCount(TAB_DEFINITIONS.length);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <TabScene>
          <FocusScope autoFocus={false}>{children}</FocusScope>
        </TabScene>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_DEFINITIONS.map(({ routeName }, index) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ lazy: index >= preloadedTabCount }} />
      ))}
    </Tabs>
  );
}
