export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface PushAlert {
  title: string;
  body: string;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** The remote push token; null while all alerts are local. */
  getToken(): Promise<string | null>;
  show(alert: PushAlert): Promise<void>;
}
