import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { device, views } from '~/device/phone';
import { createRoot } from '~/root';

const settings = { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || null, allowHttp: __DEV__ };

registerRootComponent(createRoot({ device, views, settings }));
