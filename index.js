import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
