import { PortalHost } from '@rn-primitives/portal';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootStack } from '~/components/navigation/root-stack';
import { Theme } from '~/components/preferences/theme';
import { UnreadableScreen } from '~/components/stopped-screens';
import { iconFont } from '~/components/ui/icon';
import { ToastHost } from '~/components/ui/toast';
import { useSessionState } from '~/providers/session';
import { WorkspaceProvider } from '~/providers/workspace';

export { CrashScreen as ErrorBoundary } from '~/components/stopped-screens';

export default function RootLayout() {
  const session = useSessionState();
  const [iconsLoaded, iconError] = useFonts(iconFont);
  const ready = session.phase !== 'loading' && (iconsLoaded || iconError !== null);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <Theme>
      {ready && (
        <GestureHandlerRootView>
          <WorkspaceProvider>
            {session.phase === 'unreadable' ? (
              <UnreadableScreen code={session.code} />
            ) : (
              <RootStack />
            )}
            <PortalHost />
          </WorkspaceProvider>
          <ToastHost />
        </GestureHandlerRootView>
      )}
    </Theme>
  );
}
