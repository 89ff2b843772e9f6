/** The tokens of global.css that native views need as values, since they take no class. */
export const nativeColours = {
  light: {
    background: 'hsl(0, 0%, 100%)',
    primary: 'hsl(223.5, 100%, 24.3%)',
    input: 'hsl(216.7, 15.9%, 55.7%)',
  },
  dark: {
    background: 'hsl(220, 48.8%, 8.4%)',
    primary: 'hsl(223.5, 100%, 80.8%)',
    input: 'hsl(216.7, 15.9%, 55.7%)',
  },
};
