import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common';
import { useDevice } from '../contexts/DeviceContext';
import { useDiagnostics } from '../hooks/useDiagnostics';

const RETRY_MS = 5_000;

const Recovering = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  const { timers } = useDevice();

  useEffect(() => {
    const timer = timers.setTimeout(resetErrorBoundary, RETRY_MS);
    return () => timers.clearTimeout(timer);
  });

  return (
    <EmptyState
      icon="restart"
      title={t('crash.title')}
      message={t('crash.message')}
      actions={[{ label: t('retry'), onPress: resetErrorBoundary }]}
    />
  );
};

/** Nobody is there to restart a wall tablet: a screen that crashes is reported and drawn afresh. */
const RecoveryBoundary = ({ children }) => {
  const report = useDiagnostics();

  return (
    <ErrorBoundary
      FallbackComponent={Recovering}
      onError={(error, { componentStack }) =>
        report('crash', `${error}${componentStack}`)
      }
    >
      {children}
    </ErrorBoundary>
  );
};

export default RecoveryBoundary;
