import {createContext, useContext, useState, type ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {brandColors} from '../theme/colors';
import {useTheme} from '../theme/ThemeProvider';
import type {Tone} from '../theme/tones';
import {Glow} from './Artwork';
import {useIsAnySheetOpen} from './openSheets';
import {useRegisterToastTop} from './toastPosition';

const MIN_TOP_INSET = 12;

const statusGlowColors: Record<Tone, string> = {
  neutral: brandColors.violet,
  accent: brandColors.lime,
  info: brandColors.violet,
  success: brandColors.green,
  warning: brandColors.orange,
  error: brandColors.red,
};

interface ScreenBanners {
  aboveHeader?: ReactNode;
  belowHeader?: ReactNode;
}

/** The banners of every screen. They take their own space, so they cover no control. */
export const ScreenBannersContext = createContext<ScreenBanners>({});

interface ScreenProps {
  /** Toasts and push banners appear below it. */
  header?: ReactNode;
  /** Replaces the two corner glows with one glow in a status colour. */
  glowTone?: Tone;
  children?: ReactNode;
}

/** The root of every screen. Its scroll container adds the bottom inset. */
export function Screen({header, glowTone, children}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const banners = useContext(ScreenBannersContext);
  // Android has no accessibilityViewIsModal, which confines VoiceOver to a sheet on iOS.
  const isCovered = useIsAnySheetOpen() && Platform.OS === 'android';
  const opacity = useTheme().colorScheme === 'dark' ? 0.28 : 0.5;
  const [headerBottom, setHeaderBottom] = useState<number>();
  useRegisterToastTop(headerBottom);

  return (
    <View
      // Otherwise each change of importantForAccessibility reattaches the native children.
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="flex-1 bg-background"
      style={{
        paddingTop: Math.max(insets.top, MIN_TOP_INSET),
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      <View className="pointer-events-none absolute left-0 right-0 top-0 h-96">
        {glowTone ? (
          <Glow
            color={statusGlowColors[glowTone]}
            opacity={opacity}
            x={50}
            y={0}
            radiusX={75}
            radiusY={100}
          />
        ) : (
          <>
            <Glow
              color={brandColors.violet}
              opacity={opacity}
              x={0}
              y={0}
              radiusX={72}
              radiusY={60}
            />
            <Glow
              color={brandColors.lime}
              opacity={opacity}
              x={96}
              y={0}
              radiusX={76}
              radiusY={58}
            />
          </>
        )}
      </View>
      <View
        onLayout={({nativeEvent: {layout}}) =>
          setHeaderBottom(layout.y + layout.height)
        }>
        {banners.aboveHeader}
        {header}
      </View>
      {banners.belowHeader}
      {children}
    </View>
  );
}
