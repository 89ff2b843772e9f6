import tokens from '../tailwind.tokens.js';

/** @type {import('tailwindcss').Config} */
export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  darkMode: 'class',
  presets: [tokens],
  theme: {
    extend: {
      spacing: { control: 'var(--control)' },
      borderColor: ({ theme }) => ({ DEFAULT: theme('colors.border') }),
    },
  },
};
