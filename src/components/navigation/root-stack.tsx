import { Stack } from 'expo-router';
import { useSessionState } from '~/providers/session';
import { useOpenSite } from '~/providers/workspace';
import { ScreenStack } from './screen-stack';

/** When a guard shuts the open screen, the first one still allowed takes its place. */
export function RootStack() {
  const { phase } = useSessionState();
  const site = useOpenSite();
  return (
    <ScreenStack>
      <Stack.Protected guard={phase === 'needsServer' || phase === 'signedOut'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'blocked'}>
        <Stack.Screen name="blocked" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'signedIn'}>
        <Stack.Protected guard={site !== null}>
          <Stack.Screen name="(site)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Screen name="projects" />
        <Stack.Screen name="sync-log" />
      </Stack.Protected>
    </ScreenStack>
  );
}
