import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { openCollection } from './openCollection';
import LoadingScreen from './screens/LoadingScreen';
import RecoveryScreen from './screens/RecoveryScreen';

/** Renders `children` once the store is open, and the recovery screen if it cannot be opened. */
const StoreGate = ({ children }) => {
  const services = useServices();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [result, setResult] = useState(null);

  useEffect(() => {
    openCollection(services).then(
      (store) => setResult({ attemptNumber, store }),
      (error) => setResult({ attemptNumber, error }),
    );
  }, [services, attemptNumber]);

  if (result === null) {
    return <LoadingScreen />;
  }
  if (!result.store) {
    return (
      <RecoveryScreen
        error={result.error}
        isRetrying={result.attemptNumber < attemptNumber}
        onRetry={() => setAttemptNumber(attemptNumber + 1)}
      />
    );
  }
  return <Provider store={result.store}>{children}</Provider>;
};

export default StoreGate;
