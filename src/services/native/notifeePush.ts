import type {PushService} from '../pushService';

export const notifeePush = {} as PushService;
