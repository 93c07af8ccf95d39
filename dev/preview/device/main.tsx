import './reportReactNativeVersion';

import { App } from '../../../src/app/App';
import { renderRoot } from '../renderRoot';
import { createPreviewServices } from '../services/createPreviewServices';
import { deviceControls } from './deviceControls';
import { NotificationBanners } from './NotificationBanners';
import { SystemBars } from './SystemBars';
import { SystemDialog } from './SystemDialog';

window.deviceControls = deviceControls;

renderRoot(
  <>
    <App services={createPreviewServices(import.meta.env.API_BASE_URL)} />
    <div id="system-ui">
      <SystemBars />
      <NotificationBanners />
      <SystemDialog />
    </div>
  </>,
);
