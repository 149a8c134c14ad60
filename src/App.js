// The app's providers, around its routes.
import {useEffect} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {
  ErrorState,
  LoadingState,
  NoticeOutlet,
  PlainPage,
  SectionBoundary,
} from '~components/kit';
import {DeviceProvider} from '~hooks/useDevice';
import {hideSplash} from '~native/splash';
import {AppRoutes} from '~routes/AppRoutes';
import {StorageGuard} from '~screens/sync/StorageGuard';
import {LookProvider} from '~theme';

const alone = content => <PlainPage>{content}</PlainPage>;

const renderFailure = (error, retry) =>
  alone(
    <ErrorState
      title="The app could not start"
      error={error}
      onRetry={retry}
    />,
  );

const App = () => {
  useEffect(() => {
    hideSplash();
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <LookProvider>
          <StatusBar barStyle="light-content" />
          <SectionBoundary name="The app" fallback={alone}>
            <DeviceProvider
              fallback={alone(<LoadingState />)}
              renderFailure={renderFailure}>
              <StorageGuard>
                <AppRoutes />
              </StorageGuard>
            </DeviceProvider>
          </SectionBoundary>
          <NoticeOutlet />
        </LookProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
