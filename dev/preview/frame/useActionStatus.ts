import { useActionState } from 'react';

/** Returns the text that action resolved to, or its error, and a form action that runs it. */
export function useActionStatus(action: (form: FormData) => Promise<string>) {
  const [status, runAction, isPending] = useActionState(
    (_previousStatus: string, form: FormData) => action(form).catch(String),
    '',
  );
  return [isPending ? 'Running…' : status, runAction] as const;
}
