import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { CrashBoundary } from '@/components/shell/CrashBoundary';
import type { ScreenName, ScreenParams } from '@/hooks/useAppNavigation';
import { layout, navigationTheme } from '@/style/theme';

import { AppFrame } from './AppFrame';
import { SavedScreen } from './SavedScreen';
import { SearchScreen } from './SearchScreen';
import { SettingsScreen } from './SettingsScreen';
import { StreetViewScreen } from './StreetViewScreen';
import { ToolsScreen } from './ToolsScreen';

const { Navigator, Screen } = createBottomTabNavigator<ScreenParams>();

/** The frame draws the Map and Route tabs over the map, and its own tab bar. */
const drawnByFrame = () => null;

export function AppNavigator() {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Navigator
        backBehavior="history"
        tabBar={drawnByFrame}
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <AppFrame screen={state.routeNames[state.index] as ScreenName}>{children}</AppFrame>
        )}
        screenLayout={({ route, navigation, children }) => (
          <CrashBoundary onLeave={() => navigation.navigate('Map')}>
            <Scene keepMounted={route.name !== 'StreetView'}>{children}</Scene>
          </CrashBoundary>
        )}
      >
        <Screen name="Map">{drawnByFrame}</Screen>
        <Screen name="Search" component={SearchScreen} />
        <Screen name="Route">{drawnByFrame}</Screen>
        <Screen name="Tools" component={ToolsScreen} />
        <Screen name="Saved" component={SavedScreen} />
        <Screen name="Settings" component={SettingsScreen} />
        <Screen name="StreetView" component={StreetViewScreen} />
      </Navigator>
    </NavigationContainer>
  );
}

/**
 * In a browser, a scene in the background is taken out of the layout, so the Tab key can't reach
 * it. On a phone the navigator detaches it, and iOS would destroy its views and their gestures.
 */
function Scene({ keepMounted, children }: { keepMounted: boolean; children: ReactNode }) {
  const focused = useIsFocused();
  if (!focused && !keepMounted) return null;
  return (
    <View style={focused || Platform.OS !== 'web' ? layout.fill : layout.hidden}>{children}</View>
  );
}
