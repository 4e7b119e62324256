import { Tabs, type BottomTabBarProps, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Icon, Text, Touchable } from '~/shared/ui';
import { SyncAlerts } from '~/widget/account';

const TABS = [
  { name: 'index', icon: 'pie-chart-outline' },
  { name: 'markets', icon: 'trending-up-outline' },
  { name: 'debts', icon: 'card-outline' },
  { name: 'compare', icon: 'pricetags-outline' },
  { name: 'settings', icon: 'settings-outline' },
] as const;

const SCREEN_OPTIONS: BottomTabNavigationOptions = {
  headerShown: false,
  transitionSpec: { animation: 'timing', config: { duration: 100 } },
  sceneStyleInterpolator: ({ current: { progress } }) => {
    const across = (...outputRange: number[]) =>
      progress.interpolate({ inputRange: [-1, 0, 1], outputRange });
    return {
      sceneStyle: { opacity: across(0, 1, 0), transform: [{ translateX: across(-32, 0, 32) }] },
    };
  },
};

// VoiceOver knows tabs only by a role that Android refuses.
const BAR_ROLE: ViewProps =
  process.env.EXPO_OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      {...BAR_ROLE}
      className="flex-row border-t border-line bg-canvas"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}>
      {TABS.map(({ name, icon }) => {
        const current = state.routes[state.index]?.name === name;
        const tone = current ? 'gain' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={current}
            onPress={() => navigation.navigate(name)}
            className="min-h-[54px] min-w-[17%] grow items-center gap-0.5 pt-2">
            <Icon name={icon} size={24} tone={tone} />
            <Text size="caption" weight={current ? 'semibold' : 'regular'} tone={tone} confined>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Settings tells of sync at greater length. */
const footerOf = (props: BottomTabBarProps) => (
  <>
    {props.state.routes[props.state.index]?.name !== 'settings' && <SyncAlerts />}
    <TabBar {...props} />
  </>
);

export function TabLayout() {
  return (
    <Tabs tabBar={footerOf} screenOptions={SCREEN_OPTIONS}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
