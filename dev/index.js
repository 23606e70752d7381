import { registerRootComponent } from 'expo';

import { App } from '@/App';

import './browser/preview.css';
import { createDevServices } from './createDevServices';
import { loadDemoData } from './demoData/loadDemoData';
import { DevMenu } from './DevMenu';
import { FontGate } from './FontGate';

const services = createDevServices();

// For browser tests and the debugger console.
globalThis.evenpaceDev = { services, loadDemoData };

function DevRoot() {
  return (
    <FontGate>
      <App services={services} />
      <DevMenu />
    </FontGate>
  );
}

registerRootComponent(DevRoot);
