const token = (name) => `hsl(var(--${name}))`;

const family = (name, ...shades) => ({
  DEFAULT: token(name),
  ...Object.fromEntries(shades.map((shade) => [shade, token(`${name}-${shade}`)])),
});

/**
 * A preset that names the colours of global.css. It needs no React Native, so the web can share it.
 * @type {Partial<import('tailwindcss').Config>}
 */
module.exports = {
  theme: {
    colors: {
      transparent: 'transparent',
      background: token('background'),
      card: token('card'),
      foreground: token('foreground'),
      border: token('border'),
      input: token('input'),
      paper: token('paper'),
      ink: token('ink'),
      scrim: token('scrim'),
      brand: token('brand'),
      stop: token('stop'),
      muted: family('muted', 'foreground'),
      primary: family('primary', 'foreground', 'tint'),
      accent: family('accent', 'strong', 'tint'),
      success: family('success', 'tint'),
      warning: family('warning', 'tint'),
      destructive: family('destructive', 'tint'),
    },
  },
};
