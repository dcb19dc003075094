import { registerRootComponent } from 'expo';

import { App } from './App';
import { createDeviceServices } from './src/services/createDeviceServices';
import { deleteTemporaryFiles } from './src/services/temporaryFiles';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
deleteTemporaryFiles();
