import { FailureState } from '../../../components/FailureState';
import { Screen } from '../../../components/Screen';
import { ListSkeleton, Skeleton } from '../../../components/Skeleton';
import type { Action } from '../../../components/useExclusiveAction';

/** Stands in for a screen whose data is loading or, with an error, failed to load. */
export function PendingScreen({ error, onRetry }: { error: unknown; onRetry: Action }) {
  return (
    <Screen>
      {error ? (
        <FailureState error={error} onRetry={onRetry} />
      ) : (
        <>
          <Skeleton height={144} borderRadius="hero" />
          <ListSkeleton rowCount={4} />
        </>
      )}
    </Screen>
  );
}
