import { StatusBar } from 'react-native';
import ErrorBoundary from './components/ErrorBoundary';
import { MotionProvider } from './components/MotionContext';
import { ToastProvider } from './components/ToastContext';
import ToastHost from './components/ToastHost';
import StoreGate from './features/startup/StoreGate';
import AppNavigator from './navigation/AppNavigator';
import { ServicesContext } from './services/ServicesContext';

/** @param {{ services: import('./services/ServicesContext').Services }} props */
const App = ({ services }) => (
  <ServicesContext value={services}>
    <services.SafeAreaProvider>
      <MotionProvider>
        <ToastProvider>
          <StatusBar barStyle="light-content" />
          {/* The boundary is inside the gate, so that a retry keeps the open store. */}
          <StoreGate>
            <ErrorBoundary>
              <AppNavigator />
            </ErrorBoundary>
          </StoreGate>
          <ToastHost />
        </ToastProvider>
      </MotionProvider>
    </services.SafeAreaProvider>
  </ServicesContext>
);

export default App;
