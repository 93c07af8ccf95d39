import type { PickedImage } from '../../src/services/ImagePicker';
import type { DeviceControls } from './device/deviceControls';

declare global {
  interface ImportMetaEnv {
    readonly API_BASE_URL: string;
  }

  interface Window {
    /** Set by device.html, for the controls beside the frame and for the browser tests. */
    deviceControls?: DeviceControls;
  }

  /** React Native's overload, which src/api uses. */
  interface FormData {
    append(name: string, file: PickedImage): void;
  }
}
