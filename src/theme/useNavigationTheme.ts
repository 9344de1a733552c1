import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';

import {useTheme} from './ThemeProvider';

export function useNavigationTheme(): Theme {
  const {colorScheme, colors} = useTheme();

  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.inverse,
        background: colors.background,
        card: colors.surface,
        text: colors.primary,
        border: colors.divider,
        notification: colors.own,
      },
    }),
    [colorScheme, colors],
  );
}
