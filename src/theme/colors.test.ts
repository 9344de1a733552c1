import {palettes} from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s palette', colorScheme => {
  test.each([
    ['primary', 'background'],
    ['primary', 'raised'],
    ['primary', 'accent-soft'],
    ['secondary', 'background'],
    ['secondary', 'surface'],
    ['secondary', 'muted'],
    ['on-inverse', 'inverse'],
    ['on-accent', 'accent'],
    ['on-accent-soft', 'accent-soft'],
    ['on-own', 'own'],
    ['info', 'info-soft'],
    ['success', 'success-soft'],
    ['warning', 'warning-soft'],
    ['error', 'error-soft'],
    ['error', 'background'],
  ])('has a contrast of at least 4.5 for %s on %s', (text, fill) => {
    const palette = palettes[colorScheme];

    expect(
      getContrastRatio(palette[text], palette[fill]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
