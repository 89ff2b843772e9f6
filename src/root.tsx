import '../global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { Device, DeviceViews } from './device/types';
import { i18n } from './lib/i18n';
import { DeviceContext, ViewsContext } from './providers/device';
import { SessionContext } from './providers/session';
import { createSession, type AppSettings } from './services/session/session';

const routes = require.context('./app');

void preventAutoHideAsync();

interface RootProps {
  device: Device;
  views: DeviceViews;
  settings: AppSettings;
}

export function Root({ device, views, settings }: RootProps) {
  const [session] = useState(() =>
    createSession({ device, settings, language: () => i18n.language }),
  );
  useEffect(() => void session.start(), [session]);

  return (
    <DeviceContext value={device}>
      <ViewsContext value={views}>
        <SessionContext value={session}>
          <ExpoRoot context={routes} />
        </SessionContext>
      </ViewsContext>
    </DeviceContext>
  );
}
