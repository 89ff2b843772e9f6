import defaults from 'tailwindcss/defaultTheme.js';
import tokens from '../tailwind.tokens.js';

/** Makes each rem in a part of the theme grow with the chosen text size. Padding and icons don't. */
const growing = (sizes) =>
  JSON.parse(JSON.stringify(sizes).replace(/[\d.]+rem/g, 'calc($& * var(--text-scale))'));

/** How much text fits across the page or the dialog, so that large text gets a narrower layout. */
const room = { sm: '32em', md: '42em', lg: '58em', xl: '68em' };

/** @type {import('tailwindcss').Config} */
export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  darkMode: 'class',
  presets: [tokens],
  theme: {
    screens: { tablet: '40rem', desk: '64rem', tall: { raw: '(min-height: 44rem)' } },
    fontSize: growing({ ...defaults.fontSize, detail: '0.8125rem' }),
    lineHeight: growing(defaults.lineHeight),
    extend: {
      spacing: { control: '3rem' },
      minWidth: growing(defaults.spacing),
      maxWidth: growing({ ...defaults.spacing, md: '28rem', lg: '32rem', '2xl': '42rem' }),
      flexBasis: growing(defaults.spacing),
      borderColor: ({ theme }) => ({ DEFAULT: theme('colors.border') }),
    },
  },
  plugins: [
    ({ addVariant }) => {
      for (const [name, width] of Object.entries(room)) {
        addVariant(name, `@container (min-width: ${width})`);
      }
    },
  ],
};
