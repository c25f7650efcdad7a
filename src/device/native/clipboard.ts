import SystemClipboard from '@react-native-clipboard/clipboard';

import { deviceModule } from '../../../modules/clasp-device';
import type { Clipboard } from '../clipboard';

export const clipboard: Clipboard = {
  copySensitiveText: (text, expirySeconds) =>
    deviceModule.copySensitiveText(text, expirySeconds),
  readText: () => SystemClipboard.getString(),
};
