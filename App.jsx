import { useEffect, useState } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import { Provider } from 'react-redux';
import { DeviceContext } from './src/contexts/DeviceContext';
import { KioskContext } from './src/contexts/KioskContext';
import AppNavigator from './src/navigation/AppNavigator';
import { createKiosk } from './src/store/createKiosk';

const App = ({ device }) => {
  const [kiosk] = useState(() => createKiosk(device));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    kiosk.start().then(() => setIsRestored(true));
    return kiosk.stop;
  }, [kiosk]);

  return (
    <DeviceContext value={device}>
      <KioskContext value={kiosk}>
        <Provider store={kiosk.store}>
          <QueryClientProvider client={kiosk.queryClient}>
            {isRestored && <AppNavigator />}
          </QueryClientProvider>
        </Provider>
      </KioskContext>
    </DeviceContext>
  );
};

export default App;
