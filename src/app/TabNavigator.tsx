import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';

import { useSession } from '@/hooks/storeHooks';
import { AmplifierRequiredScreen } from '@/screens/status/AmplifierRequiredScreen';
import { selectHasAmplifier } from '@/store/session/sessionStore';
import { useTheme } from '@/theme/ThemeProvider';

import { Shell } from './shell/Shell';
import { MAINTENANCE_TABS, type TabDefinition, type TabName, TUNING_TABS } from './tabs';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

interface TabContentProps {
  tab: TabDefinition;
  onChooseModule: () => void;
}

/** Unmounts a hidden tab, so that it neither re-renders during a drag nor keeps its timers. */
function TabContent({ tab, onChooseModule }: TabContentProps) {
  const isFocused = useIsFocused();
  const hasAmplifier = useSession(selectHasAmplifier);
  if (!isFocused) return null;
  if (tab.requiresAmplifier && !hasAmplifier) {
    return <AmplifierRequiredScreen onChooseModule={onChooseModule} />;
  }
  return <tab.Screen />;
}

interface TabNavigatorProps {
  initialTab: TabName;
  onChooseModule: () => void;
}

export function TabNavigator({ initialTab, onChooseModule }: TabNavigatorProps) {
  const { colors } = useTheme();
  return (
    <NavigationContainer>
      <Tabs.Navigator
        initialRouteName={initialTab}
        backBehavior="none"
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
        // The shell draws the side bar, so that one header and one banner persist across tabs.
        tabBar={() => null}
        layout={({ state, navigation, children }) => (
          <Shell
            activeTab={state.routeNames[state.index]}
            onOpenTab={(tabName) => navigation.navigate(tabName)}
            onChooseModule={onChooseModule}
          >
            {children}
          </Shell>
        )}
      >
        {[...TUNING_TABS, ...MAINTENANCE_TABS].map((tab) => (
          <Tabs.Screen key={tab.name} name={tab.name}>
            {() => <TabContent tab={tab} onChooseModule={onChooseModule} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
