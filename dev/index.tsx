import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { bundledContent } from '../build/app/bundledContent';
import { TentlightApp } from '../TentlightApp';
import { applyLaunchParameters } from './applyLaunchParameters';
import { getPackHostPort } from './ports';
import { createBrowserAdapters } from './standIns/browserAdapters';

const { hostname, port } = window.location;
const adapters = createBrowserAdapters(bundledContent, `http://${hostname}:${getPackHostPort(Number(port))}`);

void applyLaunchParameters(adapters).finally(() => registerRootComponent(() => <TentlightApp adapters={adapters} />));
