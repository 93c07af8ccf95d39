import { useObservableValue } from '../useObservableValue';
import { openDialog } from './systemState';

function showModal(element: HTMLDialogElement | null): void {
  element?.showModal();
}

export function SystemDialog() {
  const dialog = useObservableValue(openDialog);
  if (!dialog) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', close } = dialog;
  return (
    <dialog ref={showModal} aria-label={title} onCancel={() => close(false)}>
      <h2>{title}</h2>
      <p>{message}</p>
      <footer>
        <button onClick={() => close(false)}>{cancelLabel}</button>
        <button className="confirm" onClick={() => close(true)}>
          {confirmLabel}
        </button>
      </footer>
    </dialog>
  );
}
