import { ToastProvider } from '../src/components/ToastContext';
import { createFakeServices } from './fakeServices';

const { SafeAreaProvider } = createFakeServices();

/** The render wrapper for a shared component that is tested without the app. */
const ComponentProviders = ({ children }) => (
  <SafeAreaProvider>
    <ToastProvider>{children}</ToastProvider>
  </SafeAreaProvider>
);

export default ComponentProviders;
