import type {Services} from '../services';
import {keychainSecrets} from './keychainSecrets';
import {notifeePush} from './notifeePush';
import {shareSheet} from './shareSheet';
import {storeBilling} from './storeBilling';
import {systemClipboard} from './systemClipboard';
import {systemHaptics} from './systemHaptics';
import {systemLinking} from './systemLinking';

export function createPhoneServices(serverUrl: string): Services {
  return {
    server: {url: serverUrl},
    billing: storeBilling,
    clipboard: systemClipboard,
    haptics: systemHaptics,
    linking: systemLinking,
    push: notifeePush,
    secrets: keychainSecrets,
    share: shareSheet,
  };
}
