import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { device, views } from '~/device/phone';
import { Root } from '~/root';

const settings = { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || null, allowHttp: __DEV__ };

registerRootComponent(() => createElement(Root, { device, views, settings }));
