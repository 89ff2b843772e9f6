import { visibleTabs } from '@toeboard/domain';
import { Redirect } from 'expo-router';
import { useSessionState } from '~/providers/session';
import { useOpenSite } from '~/providers/workspace';

export default function Start() {
  const { phase } = useSessionState();
  const site = useOpenSite();
  if (phase === 'needsServer') return <Redirect href="/server" />;
  if (phase === 'blocked') return <Redirect href="/blocked" />;
  if (phase !== 'signedIn') return <Redirect href="/sign-in" />;
  if (!site) return <Redirect href="/projects" />;
  const [firstTab = 'me'] =
    Object.entries(visibleTabs(site.access)).find(([, shown]) => shown) ?? [];
  return <Redirect href={`/${firstTab}`} />;
}
