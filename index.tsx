import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { bundledContent } from './build/app/bundledContent';
import { createDeviceAdapters } from './services/device/deviceAdapters';
import { TentlightApp } from './TentlightApp';

const adapters = createDeviceAdapters(bundledContent);

registerRootComponent(() => <TentlightApp adapters={adapters} />);
