import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { DialogProvider } from './src/components/Dialog';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesContext } from './src/services/ServicesContext';
import { setOnline } from './src/store/connectivitySlice';
import { createStore } from './src/store/createStore';
import { selectThemeMode } from './src/store/preferencesSlice';
import { ThemeProvider } from './src/theme/ThemeProvider';
import { ClockProvider } from './src/utils/clock';

/** @param {{ services: import('./src/services/types').Services }} props */
export function App({ services }) {
  const [{ store, persistor }] = useState(() => createStore(services));

  useEffect(
    () => services.network.subscribe((isOnline) => store.dispatch(setOnline(isOnline))),
    [services, store],
  );

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <ThemedApp />
            </PersistGate>
          </Provider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp() {
  const themeMode = useSelector(selectThemeMode);

  return (
    <ThemeProvider mode={themeMode}>
      <ErrorBoundary>
        <ClockProvider>
          <DialogProvider>
            <RootNavigator />
          </DialogProvider>
        </ClockProvider>
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}
