import {colorScheme as nativeColorScheme, vars} from 'nativewind';
import {createContext, useContext, useEffect, type ReactNode} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';

import {palettes, type ColorScheme, type Palette} from './colors';

export type AppearanceSetting = 'system' | ColorScheme;

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

const themes: Record<ColorScheme, Theme> = {
  light: {colorScheme: 'light', colors: palettes.light},
  dark: {colorScheme: 'dark', colors: palettes.dark},
};

function createColorVariables(palette: Palette) {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, color]) => [
        `--color-${name}`,
        color,
      ]),
    ),
  );
}

const colorVariables = {
  light: createColorVariables(palettes.light),
  dark: createColorVariables(palettes.dark),
};

const ThemeContext = createContext(themes.light);

/** Raw colours, for icons, SVG and controls that take no className. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}

interface ThemeScopeProps {
  colorScheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Applies one colour scheme to its subtree. */
export function ThemeScope({
  colorScheme,
  className,
  children,
}: ThemeScopeProps) {
  return (
    <ThemeContext value={themes[colorScheme]}>
      <View className={className} style={colorVariables[colorScheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

interface ThemeProviderProps {
  appearance: AppearanceSetting;
  children: ReactNode;
}

export function ThemeProvider({appearance, children}: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    // Themes what the system draws: the keyboard, pickers and the share sheet.
    nativeColorScheme.set(appearance);
  }, [appearance]);

  return (
    <ThemeScope colorScheme={colorScheme} className="flex-1 bg-background">
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeScope>
  );
}
