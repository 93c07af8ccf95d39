import { advanceShipment, setStandInRate } from '../../serverControls';
import { useActionStatus } from './useActionStatus';

const IN_TRANSIT_TRACKING_NUMBER = '1234567891';

export function ServerPanel({ serverUrl }: { serverUrl: string }) {
  const [rateStatus, submitRate] = useActionStatus(async (form) => {
    const rate = Number(form.get('rate'));
    await setStandInRate(serverUrl, rate);
    return `The sell rate is ${rate.toFixed(3)}.`;
  });
  const [shipmentStatus, submitShipment] = useActionStatus(async () => {
    await advanceShipment(serverUrl, IN_TRANSIT_TRACKING_NUMBER);
    return 'The shipment has a new event.';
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
      <output>{rateStatus}</output>
      <form className="row" action={submitShipment}>
        <button>Advance shipment {IN_TRANSIT_TRACKING_NUMBER}</button>
      </form>
      <output>{shipmentStatus}</output>
      <a href={`${serverUrl}/dev/mail`} target="_blank">
        Open the mailbox for sign-in codes
      </a>
    </section>
  );
}
