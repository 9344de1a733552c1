import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {brandColors} from '../theme/colors';
import {joinClasses} from '../theme/joinClasses';
import {shadows} from '../theme/metrics';
import {ThemeScope} from '../theme/ThemeProvider';
import {ArtworkLayer, Glow} from './Artwork';
import {Touchable} from './Touchable';

interface CardProps {
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  children: ReactNode;
}

function CardFrame({
  onPress,
  accessibilityLabel,
  className,
  children,
}: CardProps) {
  const frameClasses = joinClasses(
    'overflow-hidden rounded-3xl border border-card-border',
    className,
  );

  if (!onPress) {
    return (
      <View className={frameClasses} style={shadows.card}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={frameClasses}
      style={shadows.card}>
      {children}
    </Touchable>
  );
}

const paddingClasses = {regular: 'p-4', horizontal: 'px-4', none: 'p-0'};

export function Card({
  padding = 'regular',
  className,
  ...frameProps
}: CardProps & {padding?: keyof typeof paddingClasses}) {
  return (
    <CardFrame
      className={joinClasses('bg-card', paddingClasses[padding], className)}
      {...frameProps}
    />
  );
}

/** The dark card with both glows. Its content takes the dark theme. */
export function HeroCard({className, children, ...frameProps}: CardProps) {
  return (
    <ThemeScope colorScheme="dark">
      <CardFrame
        className={joinClasses('bg-hero p-5', className)}
        {...frameProps}>
        <Glow
          color={brandColors.indigo}
          opacity={0.55}
          x={0}
          y={100}
          radiusX={62}
          radiusY={100}
        />
        <Glow
          color={brandColors.lime}
          opacity={0.42}
          x={100}
          y={0}
          radiusX={62}
          radiusY={100}
        />
        {children}
      </CardFrame>
    </ThemeScope>
  );
}

/** A card with a gradient border, for something that the member must act on. */
export function AttentionCard({
  className,
  children,
}: Pick<CardProps, 'className' | 'children'>) {
  const gradientId = useId();

  return (
    <View
      className="overflow-hidden rounded-3xl bg-card-border p-px"
      style={shadows.card}>
      <ArtworkLayer>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset={0} stopColor={brandColors.orange} />
              <Stop
                offset={0.5}
                stopColor={brandColors.orange}
                stopOpacity={0.08}
              />
              <Stop offset={1} stopColor={brandColors.orange} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </ArtworkLayer>
      <View className={joinClasses('rounded-[23px] bg-surface p-4', className)}>
        {children}
      </View>
    </View>
  );
}
