import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext, useServices } from '../../services/ServicesContext';
import { NewerFormatError } from '../../store/formatVersion';
import { initializeApp } from './initializeApp';
import LoadingScreen from './screens/LoadingScreen';
import RecoveryScreen from './screens/RecoveryScreen';

/** Renders `children` once the store is open, and the recovery screen if it cannot be opened. */
const StoreGate = ({ children }) => {
  const services = useServices();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [result, setResult] = useState(null);
  // Never reset, so that a later read error does not offer to overwrite newer data.
  const [isNewerFormat, setIsNewerFormat] = useState(false);

  useEffect(() => {
    initializeApp(services).then(
      (app) => setResult({ attemptNumber, ...app }),
      (error) => {
        if (error instanceof NewerFormatError) {
          setIsNewerFormat(true);
        }
        setResult({ attemptNumber, store: null });
      },
    );
  }, [services, attemptNumber]);

  const retryLoad = () => setAttemptNumber((number) => number + 1);

  function loadReplacedData() {
    setResult(null);
    retryLoad();
  }

  if (result === null) {
    return <LoadingScreen />;
  }
  if (!result.store) {
    return (
      <RecoveryScreen
        isNewerFormat={isNewerFormat}
        hasRetryFailed={result.attemptNumber > 1}
        isRetrying={result.attemptNumber < attemptNumber}
        onRetry={retryLoad}
        onReplaced={loadReplacedData}
      />
    );
  }
  return (
    <ServicesContext value={result.services}>
      <Provider store={result.store}>{children}</Provider>
    </ServicesContext>
  );
};

export default StoreGate;
