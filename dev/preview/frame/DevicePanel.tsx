import type { DeviceControls } from '../device/deviceControls';
import { useObservableValue } from '../useObservableValue';
import { Switch } from './Switch';
import { useActionStatus } from './useActionStatus';

interface DevicePanelProps {
  controls: DeviceControls;
  onRestart: () => void;
}

export function DevicePanel({ controls, onRestart }: DevicePanelProps) {
  const isOnline = useObservableValue(controls.isOnline);
  const isCameraAllowed = useObservableValue(controls.isCameraAllowed);
  const notificationPermission = useObservableValue(controls.notificationPermission);
  const backgroundTask = useObservableValue(controls.backgroundTask);

  const [taskStatus, runBackgroundTask] = useActionStatus(async () => {
    await backgroundTask?.();
    return `Finished at ${new Date().toLocaleTimeString()}.`;
  });

  async function eraseData(): Promise<void> {
    if (!confirm('Erase the quotes, shipments, alerts and settings in this preview?')) return;
    await controls.eraseData();
    onRestart();
  }

  return (
    <section>
      <h2>Phone</h2>
      <Switch label="Offline" isOn={!isOnline} onChange={(isOn) => controls.isOnline.set(!isOn)} />
      <Switch
        label="Deny notifications"
        isOn={notificationPermission === 'denied'}
        onChange={(isOn) => controls.notificationPermission.set(isOn ? 'denied' : 'granted')}
      />
      <Switch
        label="Deny camera"
        isOn={!isCameraAllowed}
        onChange={(isOn) => controls.isCameraAllowed.set(!isOn)}
      />
      <form className="row" action={runBackgroundTask}>
        <button disabled={!backgroundTask}>Run background task</button>
      </form>
      <output>{taskStatus}</output>
      <div className="row">
        <button onClick={onRestart}>Restart app</button>
        <button onClick={() => void eraseData()}>Erase data</button>
      </div>
    </section>
  );
}
