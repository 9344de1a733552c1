export const SCREEN_GUTTER = 20;

/** PostScript names, which are also the file names that Android resolves. */
export const fontFamilies = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
};

export const durationsMs = {press: 150, tab: 300, sheet: 280, pulse: 900};

// NativeWind maps `shadow-*` to Android's elevation, which shows through a
// translucent card. `boxShadow` is drawn outside the border only.
export const shadows = {
  card: {boxShadow: '0 3px 10px rgba(0, 0, 0, 0.04)'},
  floating: {boxShadow: '0 10px 28px rgba(0, 0, 0, 0.16)'},
};

/** Bars do not scroll, so their text scales less and leaves room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
