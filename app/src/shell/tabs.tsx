import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import Table from 'lucide-react-native/icons/table-2';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { CalculateScreen } from '../features/calculate/calculate-screen';
import { createBottomTabNavigator } from '../platform/navigators';
import { MAKES_TABS_AHEAD } from '../platform/quiet';
import { useIsPro } from '../state/account/entitlement';
import { useStoreValue } from '../state/storage/hooks';
import { Icon, type Glyph } from '../ui/controls/icon';
import type { TabName } from '../ui/navigation/routes';
import { Text } from '../ui/controls/text';
import { themedStyles, useIsWide } from '../ui/controls/theme';
import { SPACE } from '../ui/controls/tokens';
import { Touchable } from '../ui/controls/touchable';
import { TabFrame } from './frame';
import { lazyScreen, type Lazy } from '../ui/navigation/lazy';

const StandardsScreen = lazyScreen(
  async () => (await import('../features/standards/standards-screen')).StandardsScreen,
);
const HistoryScreen = lazyScreen(
  async () => (await import('../features/history/history-screen')).HistoryScreen,
);
const SettingsScreen = lazyScreen(
  async () => (await import('../features/settings/settings-screen')).SettingsScreen,
);
const ProgressScreen = lazyScreen(
  async () => (await import('../features/progress/progress-screen')).ProgressScreen,
);
const PaywallScreen = lazyScreen(
  async () => (await import('../features/paywall/paywall-screen')).PaywallScreen,
);

/** The screens behind the tabs, for this plan. */
export const tabScreens = (isPro: boolean): Lazy[] => [
  StandardsScreen,
  HistoryScreen,
  SettingsScreen,
  isPro ? ProgressScreen : PaywallScreen,
];

function ProgressTab(): ReactElement {
  return useIsPro() ? <ProgressScreen /> : <PaywallScreen />;
}

export const TABS: { name: TabName; path: string; icon: Glyph; Component: ComponentType }[] = [
  { name: 'Calculate', path: '', icon: Calculator, Component: CalculateScreen },
  { name: 'Standards', path: 'standards', icon: Table, Component: StandardsScreen },
  { name: 'History', path: 'history', icon: History, Component: HistoryScreen },
  { name: 'Progress', path: 'progress', icon: ChartLine, Component: ProgressTab },
  { name: 'Settings', path: 'settings', icon: Settings, Component: SettingsScreen },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <View
      role="navigation"
      aria-label="Sections"
      style={
        wide ? [styles.side, { paddingTop: insets.top }] : [styles.foot, { paddingBottom: insets.bottom }]
      }
    >
      <View role="tablist" style={!wide && styles.tabs}>
        {TABS.map(({ name, icon }, index) => {
          const selected = index === state.index;
          const tone = selected ? 'accentText' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              style={[wide ? styles.sideTab : styles.footTab, selected && styles.selected]}
              onPress={() => navigation.navigate(name)}
            >
              <Icon glyph={icon} tone={tone} size={22} />
              <Text
                variant={wide ? 'strong' : 'caption'}
                tone={tone}
                allowFontScaling={wide}
                style={!wide && styles.label}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabFrame>{children}</TabFrame>}
      screenOptions={{
        headerShown: false,
        lazy: !(useStoreValue<boolean>('warm') && MAKES_TABS_AHEAD),
        tabBarPosition: useIsWide() ? 'left' : 'bottom',
      }}
    >
      {TABS.map(({ name, Component }) => (
        <Tab.Screen key={name} name={name} component={Component} />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = themedStyles((palette) => ({
  foot: { borderTopWidth: 1, borderTopColor: palette.line, backgroundColor: palette.panel },
  side: { borderRightWidth: 1, borderRightColor: palette.line, backgroundColor: palette.panel },
  tabs: { flexDirection: 'row' },
  footTab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 54,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xxl,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: palette.accent },
  // Five labels must fit 320 px, so they keep their size as the platforms' own tab bars do.
  label: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
}));
