// Opens the device's storage, and hands the device to everything below.
import {QueryClientProvider} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {openThisDevice} from '~sync/thisDevice';

const DeviceContext = createContext(null);

export const useDevice = () => useContext(DeviceContext);

export const DeviceProvider = ({
  open = openThisDevice,
  fallback,
  renderFailure,
  children,
}) => {
  const [attempt, setAttempt] = useState(0);
  const [{device, error}, setOutcome] = useState({});

  useEffect(() => {
    const opening = open();
    opening.then(
      opened => setOutcome({device: opened}),
      failure => setOutcome({error: failure}),
    );
    return () => {
      opening.then(
        opened => opened.close(),
        () => {},
      );
    };
  }, [open, attempt]);

  if (error) {
    return renderFailure(error, () => setAttempt(attempt + 1));
  }
  if (!device) {
    return fallback;
  }
  return (
    <DeviceContext.Provider value={device}>
      <Provider store={device.store}>
        <QueryClientProvider client={device.queryClient}>
          {children}
        </QueryClientProvider>
      </Provider>
    </DeviceContext.Provider>
  );
};
