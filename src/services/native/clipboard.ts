import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../sharing';

export const clipboard: Clipboard = {
  setText: async text => NativeClipboard.setString(text),
};
