const palettes = require('./src/constant/palettes.json');

// Each colour token is a CSS variable, which ThemeScope sets from a palette.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map(token => [token, `var(--${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}']},
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: {...colors, transparent: 'transparent'},
    extend: {borderRadius: {control: '12px', card: '16px', sheet: '20px'}},
  },
};
