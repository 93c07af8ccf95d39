import { useRef, useState } from 'react';

/** A press handler. One that returns a promise counts as running until the promise settles. */
export type Action = () => unknown;

export interface LabeledAction {
  label: string;
  onPress: Action;
}

/** Wraps action so that calls made while it is running are ignored. */
export function useExclusiveAction(action: Action): { runAction: () => void; isRunning: boolean } {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update renders.
  const isRunningRef = useRef(false);

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void result.finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { runAction, isRunning };
}
