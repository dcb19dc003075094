import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { createDeviceServices } from './src/services/createDeviceServices';
import { deleteTemporaryFiles } from './src/services/temporaryFiles';

const services = createDeviceServices();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
deleteTemporaryFiles();
