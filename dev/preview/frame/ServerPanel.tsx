import { setStandInRate } from '../../serverControls';
import { useActionStatus } from './useActionStatus';

export function ServerPanel({ serverUrl }: { serverUrl: string }) {
  const [status, submitRate] = useActionStatus(async (form) => {
    const rate = Number(form.get('rate'));
    await setStandInRate(serverUrl, rate);
    return `The sell rate is ${rate.toFixed(3)}.`;
  });

  return (
    <section>
      <h2>Server stand-ins</h2>
      <label htmlFor="rate">SUNAT sell rate</label>
      <form className="row" action={submitRate}>
        <input
          id="rate"
          name="rate"
          type="number"
          min={1}
          max={10}
          step={0.001}
          placeholder="3.500"
          required
        />
        <button>Set rate</button>
      </form>
      <output>{status}</output>
      <a href={`${serverUrl}/dev/mail`} target="_blank">
        Open the mailbox for sign-in codes
      </a>
    </section>
  );
}
