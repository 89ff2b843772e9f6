import { Stack } from 'expo-router';
import { ScreenStack } from '~/components/navigation/screen-stack';
import { useSession, useSessionState } from '~/providers/session';

export default function AuthLayout() {
  const { canChangeServer } = useSession();
  const { phase } = useSessionState();
  return (
    <ScreenStack>
      <Stack.Protected guard={phase !== 'needsServer'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
      <Stack.Protected guard={canChangeServer}>
        <Stack.Screen name="server" />
      </Stack.Protected>
    </ScreenStack>
  );
}
