import {
  useReducedMotion,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

/** Style that animates changes of `property`, unless motion is reduced. */
export function useTransitionStyle(
  property: CSSTransitionProperties['transitionProperty'],
  durationMs: number,
): CSSTransitionProperties {
  const isMotionReduced = useReducedMotion();

  if (isMotionReduced) {
    return {};
  }
  return {
    transitionProperty: property,
    transitionDuration: durationMs,
    transitionTimingFunction: 'ease-out',
  };
}
