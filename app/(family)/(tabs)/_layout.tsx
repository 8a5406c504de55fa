import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TAB_DEFINITIONS, TabBar } from '../../../components/shell/TabBar';
import { TabScene } from '../../../components/shell/TabScene';
import { FocusScope } from '../../../components/ui/FocusScope';
import { usePreloadedTabCount } from '../../../hooks/usePreloadedTabCount';

// The Leaderboard has no tab of its own. It is in this navigator so that it is preloaded too.
const ROUTE_NAMES = [...TAB_DEFINITIONS.map(({ routeName }) => routeName), 'leaderboard'];

export default function TabsLayout(): ReactElement {
  const preloadedTabCount = usePreloadedTabCount(ROUTE_NAMES.length);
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
      {ROUTE_NAMES.map((routeName, index) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ lazy: index >= preloadedTabCount }} />
      ))}
    </Tabs>
  );
}
