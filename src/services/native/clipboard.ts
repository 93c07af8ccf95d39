import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../Clipboard';

export const clipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: (text) => NativeClipboard.setString(text),
};
