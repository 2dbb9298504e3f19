import Notebook01Icon from '@hugeicons/core-free-icons/Notebook01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { RunningTimerBar } from '../components/live/RunningTimerBar';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { ANIMATION_DURATION_MS } from '../constants/layout';
import { useColors } from '../hooks/useColors';

/** In the order of the tab navigator's screens. */
const TABS = [
  { name: 'Projects', icon: Notebook01Icon },
  { name: 'Search', icon: Search01Icon },
  { name: 'Settings', icon: Settings01Icon },
];

const GLOW_RADIUS = 56;

function TabIndicator({ tabIndex }: { tabIndex: number }) {
  const { accent } = useColors();
  const tabWidth = useWindowDimensions().width / TABS.length;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(tabIndex * tabWidth, { duration: ANIMATION_DURATION_MS }) }],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[{ position: 'absolute', top: 0, left: 0, width: tabWidth, alignItems: 'center' }, slideStyle]}
    >
      <Svg width={2 * GLOW_RADIUS} height={GLOW_RADIUS}>
        <Defs>
          <RadialGradient id="tabGlow" cx={GLOW_RADIUS} cy={0} r={GLOW_RADIUS} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={accent} stopOpacity={0.22} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabGlow)" />
      </Svg>
      <View className="absolute -top-px h-[3px] w-14 rounded-full bg-accent" />
    </Animated.View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View className="bg-background" style={{ paddingBottom: insets.bottom }}>
      <RunningTimerBar />
      <View role="tablist" className="flex-row border-t border-border">
        <TabIndicator tabIndex={state.index} />
        {TABS.map(({ name, icon }, index) => {
          const color = index === state.index ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={index === state.index}
              className="min-h-14 flex-1 items-center gap-0.5 pb-1 pt-2.5"
              onPress={() => navigation.navigate(name)}
            >
              <Icon icon={icon} color={color} />
              <Text variant="chip" color={color} maxFontSizeMultiplier={1.3}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
