import { Tabs, type BottomTabBarProps, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { memo } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { typeAt, useTextScale } from '~/shared/theme';
import { Icon, Text, Touchable } from '~/shared/ui';
import { SyncAlerts } from '~/widget/account';
import { useFirstTab } from '../../model/useFirstTab';
import { useTabsAhead } from '../../model/useTabsAhead';
import { FirstTab } from '../FirstTab';
import { SCENES } from '../Scene';

const TABS = [
  { name: 'index', icon: 'pie-chart-outline' },
  { name: 'markets', icon: 'trending-up-outline' },
  { name: 'debts', icon: 'card-outline' },
  { name: 'compare', icon: 'pricetags-outline' },
  { name: 'settings', icon: 'settings-outline' },
] as const;

/** What the five names need at the usual text size. They grow only while they fit. */
const LABELS_WIDTH = 230;

const SCREEN_OPTIONS: BottomTabNavigationOptions = {
  headerShown: false,
  transitionSpec: { animation: 'timing', config: { duration: 100 } },
  sceneStyleInterpolator: ({ current: { progress } }) => {
    const across = (...outputRange: number[]) =>
      progress.interpolate({ inputRange: [-1, 0, 1], outputRange });
    return {
      sceneStyle: {
        opacity: across(0, 1, 0),
        transform: [{ translateX: across(-SCENES.tabSlide, 0, SCENES.tabSlide) }],
      },
    };
  },
};

// VoiceOver knows tabs only by a role that Android refuses.
const BAR_ROLE: ViewProps =
  process.env.EXPO_OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  useTabsAhead({ state, navigation });
  const { t } = useTranslation();
  const { scale, lineWidth } = useTextScale();
  const labelType = typeAt('caption', Math.min(scale, lineWidth / LABELS_WIDTH));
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
            <Text
              size="caption"
              weight={current ? 'semibold' : 'regular'}
              tone={tone}
              style={labelType}>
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

const TabsFrom = memo(function TabsFrom({ first }: { first: string }) {
  return (
    <Tabs
      initialRouteName={first}
      backBehavior="initialRoute"
      layout={(props) => <FirstTab name={first} {...props} />}
      tabBar={footerOf}
      screenLayout={SCENES.tabbed}
      screenOptions={SCREEN_OPTIONS}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
});

export const TabLayout = () => <TabsFrom first={useFirstTab()} />;
