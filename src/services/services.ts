import type {AxiosAdapter} from 'axios';
import type {Socket} from 'socket.io-client';
import type {BillingService} from './billingService';
import type {PushService} from './pushService';

export interface ServerConnection {
  url: string;
  /** Replaces axios's transport. */
  httpAdapter?: AxiosAdapter;
  /** Replaces the Socket.IO client. */
  createSocket?: () => Socket;
}

export interface ClipboardService {
  getText(): Promise<string>;
  setText(text: string): void;
}

export type HapticPattern = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsService {
  trigger(pattern: HapticPattern): void;
}

export interface LinkingService {
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface SharedImage {
  pngBase64: string;
  /** Without an extension. */
  fileName: string;
  message: string;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareImage(image: SharedImage): Promise<void>;
}

export interface SecretStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** Everything that an entry point hands to `App`. */
export interface Services {
  server: ServerConnection;
  billing: BillingService;
  clipboard: ClipboardService;
  haptics: HapticsService;
  linking: LinkingService;
  push: PushService;
  secrets: SecretStorage;
  share: ShareService;
}
