import '../global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { Device, DeviceViews } from './device/types';
import { i18n } from './lib/i18n';
import { openPreferences } from './lib/preferences';
import { DeviceContext, ViewsContext } from './providers/device';
import { SessionContext } from './providers/session';
import { createSession, type AppSettings } from './services/session/session';

const routes = require.context('./app');

void preventAutoHideAsync();

interface Services {
  device: Device;
  views: DeviceViews;
  settings: AppSettings;
}

/**
 * Makes the one session of this process. Android mounts the screens afresh without restarting it,
 * and runs background work with none, so a session that they owned would be doubled or missing.
 */
export function createRoot({ device, views, settings }: Services) {
  const session = createSession({ device, settings, language: () => i18n.language });
  // No request goes before the language is known, since the server would keep the wrong one for mail.
  const preferencesRead = openPreferences(device);
  device.background.schedule(() => preferencesRead.then(session.syncInBackground));

  return function Root() {
    useEffect(() => void preferencesRead.then(session.start), []);

    return (
      <DeviceContext value={device}>
        <ViewsContext value={views}>
          <SessionContext value={session}>
            <ExpoRoot context={routes} />
          </SessionContext>
        </ViewsContext>
      </DeviceContext>
    );
  };
}
