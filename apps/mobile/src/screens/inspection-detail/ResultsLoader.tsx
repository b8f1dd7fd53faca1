import { useEffect, useState } from 'react';
import { EmptyState, LoadingState } from '../../components';
import { useI18n, useInspections, useSession, useSync } from '../../hooks';
import type { LoadErrorCode } from '../../store/photosState';

/** Fetches item results that the phone does not hold, and again after a reconnect or a sign-in. */
export function ResultsLoader({ inspectionId }: { inspectionId: string }) {
  const { t } = useI18n();
  const loadInspection = useInspections((state) => state.loadInspection);
  const connection = useSync((state) => state.connection);
  const needsSignIn = useSession((state) => state.needsSignIn);
  const [errorCode, setErrorCode] = useState<LoadErrorCode | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    void loadInspection(inspectionId).then((result) => {
      if (!result.ok) setErrorCode(result.errorCode);
    });
  }, [loadInspection, inspectionId, connection, needsSignIn, retryCount]);

  function retryLoad() {
    setErrorCode(null);
    setRetryCount(retryCount + 1);
  }

  if (!errorCode) return <LoadingState />;
  return (
    <EmptyState
      illustration="warning"
      message={t(`phone.inspectionDetail.loadErrors.${errorCode}`)}
      action={{ label: t('phone.actions.tryAgain'), onPress: retryLoad }}
    />
  );
}
