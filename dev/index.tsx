import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { InteractionManager } from 'react-native';
import { bundledContent } from '../build/app/bundledContent';
import { TentlightApp } from '../TentlightApp';
import { applyLaunchParameters, takeParameter } from './applyLaunchParameters';
import { getPackHostPort } from './ports';
import { createBrowserAdapters } from './standIns/browserAdapters';
import { injectReadFault } from './standIns/faultyDatabase';

// Lists render their next rows from a timer on a device. Without a deadline, react-native-web uses an idle callback,
// which Chromium can hold back until the next input.
InteractionManager.setDeadline(16);

const { hostname, port } = window.location;
const adapters = createBrowserAdapters(bundledContent, `http://${hostname}:${getPackHostPort(Number(port))}`);
// The fault applies to the app only, so that a sample family can still be stored.
const readFault = takeParameter('readFault');
const database = readFault === null ? adapters.database : injectReadFault(adapters.database, JSON.parse(readFault));
const appAdapters = { ...adapters, database };

void applyLaunchParameters(adapters).finally(() =>
  registerRootComponent(() => <TentlightApp adapters={appAdapters} />),
);
