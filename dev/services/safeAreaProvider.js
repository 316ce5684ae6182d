import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

const INSETS = {
  none: { top: 0, bottom: 0, left: 0, right: 0 },
  'status-bar': { top: 20, bottom: 0, left: 0, right: 0 },
  notch: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Creates a SafeAreaProvider that reports a phone's insets, which a browser window lacks. */
export function createSafeAreaProvider(insetsName = 'none') {
  return ({ children }) => (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={INSETS[insetsName]}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
