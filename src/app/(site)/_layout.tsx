import { ScreenStack } from '~/components/navigation/screen-stack';

export const unstable_settings = { anchor: '(tabs)' };

/** Every file in this folder is a stack screen that has a signed-in user and an open project. */
export default function SiteLayout() {
  return <ScreenStack />;
}
