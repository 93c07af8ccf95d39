import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import type { FieldPath } from './draftFields';

interface Submission {
  /** The invalid fields at the last submission. The first one takes the focus. */
  rejectedFields: readonly FieldPath[];
  setRejectedFields: (fields: readonly FieldPath[]) => void;
}

const SubmissionContext = createContext<Submission | null>(null);

export function useSubmission(): Submission {
  const submission = use(SubmissionContext);
  if (!submission) {
    throw new Error('useSubmission: no SubmissionProvider above this component');
  }
  return submission;
}

/** Calls `onRejection` with the first invalid field of each rejected submission. */
export function useOnRejection(onRejection: (field: FieldPath) => void): void {
  const { rejectedFields } = useSubmission();
  const handleRejection = useEffectEvent(onRejection);
  useEffect(() => {
    if (rejectedFields[0]) {
      handleRejection(rejectedFields[0]);
    }
  }, [rejectedFields]);
}

export function SubmissionProvider({ children }: { children: ReactNode }) {
  const [rejectedFields, setRejectedFields] = useState<readonly FieldPath[]>([]);
  const submission = useMemo(
    (): Submission => ({
      rejectedFields,
      // The copy makes a repeated submission of the same draft count as a new rejection.
      setRejectedFields: (fields) => setRejectedFields([...fields]),
    }),
    [rejectedFields],
  );
  return <SubmissionContext value={submission}>{children}</SubmissionContext>;
}
