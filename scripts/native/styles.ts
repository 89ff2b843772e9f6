import { createRequire } from 'node:module';
import { execaNode } from 'execa';
import { REPOSITORY } from '../../dev/expo';

const require = createRequire(import.meta.url);
const TAILWIND_CLI = require.resolve('tailwindcss/lib/cli.js');

// Its own types would put React Native's globals in place of Node's.
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn') as {
  cssToReactNativeRuntime(
    css: string,
    options: object,
  ): { rules?: Record<string, { warnings?: unknown[] }> };
};

export async function stylesheetFor(platform: 'web' | 'ios' | 'android') {
  const { stdout } = await execaNode(TAILWIND_CLI, ['--input', 'global.css', '--no-autoprefixer'], {
    cwd: REPOSITORY,
    nodeOptions: [],
    env: { NATIVEWIND_OS: platform },
  });
  return stdout;
}

/** What NativeWind's compiler makes of the app's classes, with the options that Metro gives it. */
export const phoneStyles = async (platform: 'ios' | 'android') =>
  cssToReactNativeRuntime(await stylesheetFor(platform), {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
    grouping: ['^group(/.*)?'],
  });
