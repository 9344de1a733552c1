import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

import {joinClasses} from '../theme/joinClasses';
import {durationsMs} from '../theme/metrics';
import {Card} from './Card';

const pulseAnimation: CSSAnimationProperties = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.6}},
  animationDuration: durationsMs.pulse,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface SkeletonProps {
  className?: string;
  children: ReactNode;
}

/** Pulses its placeholder shapes and reads as one "Loading" element. */
export function Skeleton({className, children}: SkeletonProps) {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View style={isMotionReduced ? undefined : pulseAnimation}>
      <View
        accessible
        role="progressbar"
        aria-busy
        aria-label={t('components.loading')}
        className={joinClasses('gap-3.5', className)}>
        {children}
      </View>
    </Animated.View>
  );
}

/** One placeholder shape. `className` gives its size and radius. */
export function SkeletonBlock({className}: {className: string}) {
  return <View className={joinClasses('bg-muted', className)} />;
}

export function SkeletonCard() {
  return (
    <Card className="gap-3">
      <SkeletonBlock className="h-4 w-1/3 rounded-full" />
      <SkeletonBlock className="h-4 w-4/5 rounded-full" />
      <SkeletonBlock className="h-4 w-3/5 rounded-full" />
    </Card>
  );
}

/** The loading state of a list of cards. */
export function SkeletonList({
  count = 3,
  className,
}: {
  count?: number;
  className?: string;
}) {
  return (
    <Skeleton className={className}>
      {Array.from({length: count}, (_, index) => (
        <SkeletonCard key={index} />
      ))}
    </Skeleton>
  );
}
