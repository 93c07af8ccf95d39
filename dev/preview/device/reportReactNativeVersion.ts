import { Platform } from 'react-native';
import { version } from 'react-native/package.json';

// react-native-web reports 0.0.0, for which gifted-charts requires a gradient package at import.
const [major, minor, patch] = version.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });
