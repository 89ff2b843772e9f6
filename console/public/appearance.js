/* global document, matchMedia, addEventListener */

// This runs before the first paint, and is a file of its own because the content security policy
// admits no inline script. It applies what src/preferences/preferences.ts stores.
{
  const { classList, style } = document.documentElement;
  const darkSystem = matchMedia('(prefers-color-scheme: dark)');

  const apply = () => {
    const stored = JSON.parse(localStorage.getItem('preferences') ?? '{}');
    const { theme = 'system', textScale = 1 } = stored.state ?? {};
    classList.toggle('dark', theme === 'system' ? darkSystem.matches : theme === 'dark');
    style.setProperty('--text-scale', textScale);
  };

  darkSystem.addEventListener('change', apply);
  addEventListener('storage', apply);
  addEventListener('beforeprint', () => classList.remove('dark'));
  addEventListener('afterprint', apply);
  apply();
}
