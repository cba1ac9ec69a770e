// Hermes has no crypto, which ids are made from, and React Native's URL neither checks nor normalises.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
import './pluralRules';

import { AppRegistry } from 'react-native';
import type { ReactElement } from 'react';

import { App } from '@app/App';
import { createHttpBackend } from '@app/data/http/createHttpBackend';

import { device } from './device';

function PhoneApp(): ReactElement {
  return <App device={device} createBackend={createHttpBackend} />;
}

// MainActivity and AppDelegate ask for this name.
AppRegistry.registerComponent('Stowshot', () => PhoneApp);
