import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, Suspense, use } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DirectionContext } from '../ui/Direction';
import { Contained } from '../ui/ErrorScreen';
import { Icon } from '../ui/Icon';
import type { IconShape } from '../ui/icons';
import { Spinner } from '../ui/Loading';
import { useReducedMotion } from '../ui/Motion';
import { CoveredContext } from '../ui/Overlay';
import { radius, space } from '../ui/theme';
import { useColors } from '../ui/useColors';
import { USUAL_ORIENTATION } from './orientation';
import type { Routes } from './routes';

const TAB_BAR_HEIGHT = 68;

export const Stack = createNativeStackNavigator<Routes>();
export const Tab = createBottomTabNavigator<Routes>();

/** Each screen draws its own `TopBar`. */
const STACK_OPTIONS = { headerShown: false, orientation: USUAL_ORIENTATION } as const;

export function ThemedNavigation({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.ground,
      card: colors.band,
      text: colors.text,
      border: colors.divider,
      notification: colors.accent,
    },
  };
  return (
    <NavigationContainer theme={theme} direction={use(DirectionContext)}>
      {children}
    </NavigationContainer>
  );
}

/** Holds `Stack.Screen`s, which may be lazy. */
export function StackNavigator(props: {
  initialRouteName?: keyof Routes;
  children: ReactNode;
}): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      screenOptions={{ ...STACK_OPTIONS, animation }}
      screenLayout={({ children }) => (
        <StackedScreen>
          <Contained>{children}</Contained>
        </StackedScreen>
      )}
      {...props}
    />
  );
}

/** For a screen that cannot simply be drawn again. Its faults go to the error screen at the root. */
export function uncontainedLayout({ children }: { children: ReactNode }): ReactElement {
  return <StackedScreen>{children}</StackedScreen>;
}

/** A screen's open picker must not show through the screen that is pushed over it. */
function StackedScreen({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <CoveredContext value={use(CoveredContext) || !isFocused}>
      <Suspense fallback={<Spinner />}>{children}</Suspense>
    </CoveredContext>
  );
}

/** Holds `Tab.Screen`s, which may be lazy. */
export function TabNavigator({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.text,
    tabBarInactiveTintColor: colors.quietText,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: { color: colors.onAccent },
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: space.tiny },
  };
  return (
    <Tab.Navigator
      screenOptions={options}
      // Measured again inside the tab, where the tab bar already covers the home bar.
      screenLayout={(screen) => (
        <SafeAreaProvider>
          <Contained>
            <Suspense fallback={<Spinner />}>{screen.children}</Suspense>
          </Contained>
        </SafeAreaProvider>
      )}
    >
      {children}
    </Tab.Navigator>
  );
}

export function tabOptions(title: string, icon: IconShape): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ focused }) => <TabIcon icon={icon} focused={focused} /> };
}

function TabIcon({ icon, focused }: { icon: IconShape; focused: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.pill, focused && { backgroundColor: colors.tint }]}>
      <Icon shape={icon} color={focused ? 'onTint' : 'quietText'} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Five labels fit a small phone only if they use the padding of their tabs.
  label: { fontSize: 12, lineHeight: 22, fontWeight: '600', marginHorizontal: -5, maxWidth: 200 },
  pill: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
