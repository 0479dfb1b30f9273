import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import StartUpGate from './components/startup/StartUpGate';
import ThemeRoot from './components/startup/ThemeRoot';
import { DeviceContext } from './hooks/useDevice';
import RootStack from './navigation/RootStack';
import { createThisDevice } from './services/thisDevice';

export default function App({ createDevice = createThisDevice }) {
  const [device] = useState(createDevice);
  return (
    <SafeAreaProvider>
      <Provider store={device.store}>
        <DeviceContext value={device}>
          <ThemeRoot>
            <StartUpGate>
              <RootStack />
            </StartUpGate>
          </ThemeRoot>
        </DeviceContext>
      </Provider>
    </SafeAreaProvider>
  );
}
