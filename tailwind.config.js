const {palettes} = require('./src/theme/colors');
const {fontFamilies} = require('./src/theme/metrics');

const colors = Object.fromEntries(
  Object.keys(palettes.light).map(name => [name, `var(--color-${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font family of its own, so `font-medium` selects a family.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {transparent: 'transparent', ...colors},
    fontFamily: fontFamilies,
    fontSize: {
      // Below 1.31 times the size, iOS clips the accents of Poppins's capitals.
      display: ['30px', '40px'],
      title: ['24px', '32px'],
      heading: ['18px', '24px'],
      subheading: ['16px', '22px'],
      article: ['16px', '24px'],
      // A line height moves the text of an iOS TextInput off centre.
      input: '16px',
      body: ['14px', '20px'],
      caption: ['12px', '16px'],
    },
    extend: {spacing: {13: '52px', 15: '60px'}},
  },
};
