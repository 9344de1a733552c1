import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useId} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {joinClasses} from '../theme/joinClasses';
import {durationsMs, shadows} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {Icon, type IconName} from './Icon';
import {TabList} from './TabList';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {TAB_BAR_HEIGHT, useBottomInset} from './useBottomInset';
import {useTransitionStyle} from './useTransitionStyle';

const COMPACT_BELOW_WIDTH = 375;
const MAX_LABEL_WIDTH = 100;
const MAX_BADGE_COUNT = 99;

const routeIcons: Record<string, IconName> = {
  Home: 'home',
  Bookings: 'calendarAdd',
  News: 'news',
  Club: 'people',
  Profile: 'profile',
};

function TabBadge({count}: {count: number}) {
  return (
    <View
      aria-hidden
      className="absolute right-0 top-0.5 min-w-5 items-center rounded-full border-2 border-surface bg-own px-1">
      <Text
        variant="caption"
        weight="semibold"
        tone="onOwn"
        allowFontScaling={false}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

/** Fades out the content that scrolls past the bar. */
function BottomFade({height}: {height: number}) {
  const {background} = useTheme().colors;
  const gradientId = useId();

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute bottom-0 left-0 right-0">
      <Svg
        width="100%"
        height={height}
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.7} stopColor={background} stopOpacity={0.96} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface TabProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  badgeCount: number;
  isSelected: boolean;
  isCompact: boolean;
  onPress: () => void;
}

function Tab({
  icon,
  label,
  accessibilityLabel,
  badgeCount,
  isSelected,
  isCompact,
  onPress,
}: TabProps) {
  const transitionStyle = useTransitionStyle(
    ['maxWidth', 'opacity'],
    durationsMs.tab,
  );
  const labelStyle = {
    maxWidth: isSelected ? MAX_LABEL_WIDTH : 0,
    opacity: isSelected ? 1 : 0,
  };

  return (
    <Touchable
      role="tab"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      // The bar cannot grow with the text size; iOS enlarges a long-pressed tab instead.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className={joinClasses(
        'h-12 min-w-11 grow flex-row items-center justify-center rounded-full',
        isSelected && 'shrink bg-inverse',
        isSelected && !isCompact ? 'px-4' : 'px-2',
      )}>
      <Icon
        name={icon}
        size={isCompact ? 22 : 24}
        tone={isSelected ? 'onInverse' : 'secondary'}
        variant={isSelected ? 'Bold' : 'Linear'}
      />
      <Animated.View
        aria-hidden
        style={[styles.label, labelStyle, transitionStyle]}>
        <Text
          variant={isCompact ? 'caption' : 'label'}
          weight="semibold"
          tone="onInverse"
          numberOfLines={1}
          ellipsizeMode="clip"
          allowFontScaling={false}
          className="pl-1.5">
          {label}
        </Text>
      </Animated.View>
      {badgeCount > 0 && !isSelected && <TabBadge count={badgeCount} />}
    </Touchable>
  );
}

/** The floating tab bar, whose selected tab widens to show its label. */
export function TabBar({state, descriptors, navigation}: BottomTabBarProps) {
  const bottom = useBottomInset();
  const isCompact = useWindowDimensions().width < COMPACT_BELOW_WIDTH;

  return (
    <>
      <BottomFade height={bottom + TAB_BAR_HEIGHT} />
      <TabList
        className={joinClasses(
          'absolute flex-row items-center rounded-full border border-card-border bg-surface px-[7px]',
          isCompact ? 'left-2 right-2' : 'left-[18px] right-[18px]',
        )}
        style={[shadows.floating, {bottom, height: TAB_BAR_HEIGHT}]}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const label = options?.title ?? route.name;
          const isSelected = index === state.index;

          const handlePress = () => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          };

          return (
            <Tab
              key={route.key}
              icon={routeIcons[route.name] ?? 'home'}
              label={label}
              accessibilityLabel={options?.tabBarAccessibilityLabel ?? label}
              badgeCount={Number(options?.tabBarBadge ?? 0)}
              isSelected={isSelected}
              isCompact={isCompact}
              onPress={handlePress}
            />
          );
        })}
      </TabList>
    </>
  );
}

const styles = StyleSheet.create({label: {flexShrink: 1, overflow: 'hidden'}});
