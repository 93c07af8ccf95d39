import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ListSkeleton, Skeleton } from '../../../components/Skeleton';
import type { Action } from '../../../components/useExclusiveAction';
import { useFailureMessage } from '../../../i18n/useFailureMessage';

/** Stands in for a screen whose data is loading or, with an error, failed to load. */
export function PendingScreen({ error, onRetry }: { error: unknown; onRetry: Action }) {
  const getFailureMessage = useFailureMessage();
  return (
    <Screen>
      {error ? (
        <ErrorState message={getFailureMessage(error)} onRetry={onRetry} />
      ) : (
        <>
          <Skeleton height={144} borderRadius="hero" />
          <ListSkeleton rowCount={4} />
        </>
      )}
    </Screen>
  );
}
