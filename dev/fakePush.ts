import type {
  PushAlert,
  PushPermission,
  PushService,
} from '~/services/pushService';

/** Records alerts instead of showing them. */
export class FakePush implements PushService {
  readonly shownAlerts: PushAlert[] = [];
  permission: PushPermission = 'undetermined';
  /** What the user answers to the system prompt. */
  promptAnswer: PushPermission = 'granted';

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    this.permission = this.promptAnswer;
    return this.permission;
  }

  async getToken(): Promise<string | null> {
    return null;
  }

  async show(alert: PushAlert): Promise<void> {
    this.shownAlerts.push(alert);
  }
}
