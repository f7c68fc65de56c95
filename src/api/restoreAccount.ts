import type {Services} from '~/services/services';

export async function restoreAccount(_services: Services): Promise<void> {}
