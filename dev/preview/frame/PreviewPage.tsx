import { useState } from 'react';

import type { DeviceControls } from '../device/deviceControls';
import { DevicePanel } from './DevicePanel';
import { ServerPanel } from './ServerPanel';
import { DEFAULT_SCREEN_SIZE, SCREEN_SIZES } from './screenSizes';

export function PreviewPage() {
  const [screenSize, setScreenSize] = useState(DEFAULT_SCREEN_SIZE);
  const [controls, setControls] = useState<DeviceControls>();
  const [startCount, setStartCount] = useState(0);

  return (
    <main>
      <iframe
        key={startCount}
        title="Phone"
        src="./device.html"
        {...screenSize}
        onLoad={(event) => setControls(event.currentTarget.contentWindow?.deviceControls)}
      />
      <div className="controls">
        <h1>Arribo preview</h1>
        <section>
          <h2>Screen width</h2>
          <div className="row">
            {SCREEN_SIZES.map((size) => (
              <button
                key={size.width}
                aria-pressed={size === screenSize}
                onClick={() => setScreenSize(size)}
              >
                {size.width}
              </button>
            ))}
          </div>
        </section>
        {controls && (
          <DevicePanel controls={controls} onRestart={() => setStartCount(startCount + 1)} />
        )}
        <ServerPanel serverUrl={import.meta.env.API_BASE_URL} />
      </div>
    </main>
  );
}
