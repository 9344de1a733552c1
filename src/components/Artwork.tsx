import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

/** A decorative layer that fills its parent and ignores touches. */
export function ArtworkLayer({children}: {children: ReactNode}) {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {children}
    </View>
  );
}

interface GlowProps {
  color: string;
  opacity: number;
  /** Centre and radii, in percent of the parent's width and height. */
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
}

/** An elliptical gradient that fades from `color` to transparent. */
export function Glow({color, opacity, x, y, radiusX, radiusY}: GlowProps) {
  const gradientId = useId();

  return (
    <ArtworkLayer>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={0}
            cy={0}
            r={1}
            gradientUnits="userSpaceOnUse"
            gradientTransform={`translate(${x} ${y}) scale(${radiusX} ${radiusY})`}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.6} stopColor={color} stopOpacity={opacity * 0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </ArtworkLayer>
  );
}
