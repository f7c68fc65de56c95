import NativeStoreBilling from '../../../modules/store-billing/src/NativeStoreBilling';
import {storeBilling} from './storeBilling';

jest.mock('../../../modules/store-billing/src/NativeStoreBilling', () => ({
  getProducts: jest.fn(),
  purchase: jest.fn(),
  getPurchases: jest.fn(),
  syncPurchases: jest.fn(),
}));

const PURCHASE = {purchaseId: '2000000123456789', accountToken: 'account-id'};

describe('storeBilling', () => {
  it('lists the yearly plan first in whatever order the store answers', async () => {
    NativeStoreBilling.getProducts.mockResolvedValue([
      {id: 'pro_monthly'},
      {id: 'pro_yearly'},
    ]);

    expect(await storeBilling.getPlans()).toEqual([
      {id: 'pro_yearly'},
      {id: 'pro_monthly'},
    ]);
  });

  it('turns a purchase into a claim for the platform’s store', async () => {
    NativeStoreBilling.purchase.mockResolvedValue({
      status: 'purchased',
      purchase: PURCHASE,
    });

    expect(await storeBilling.purchase('pro_yearly', 'account-id')).toEqual({
      status: 'purchased',
      claim: {store: 'app_store', ...PURCHASE},
    });
  });

  it.each(['pending', 'cancelled'])('passes on a %s purchase', async status => {
    NativeStoreBilling.purchase.mockResolvedValue({status});

    expect(await storeBilling.purchase('pro_yearly', 'account-id')).toEqual({
      status,
    });
  });

  it('skips a purchase without an account token', async () => {
    NativeStoreBilling.getPurchases.mockResolvedValue([
      {purchaseId: '1'},
      PURCHASE,
    ]);

    expect(await storeBilling.getEntitlement()).toMatchObject(PURCHASE);
  });

  it('syncs with the store only for a restore', async () => {
    NativeStoreBilling.getPurchases.mockResolvedValue([]);

    await storeBilling.getEntitlement();
    await storeBilling.restore();

    expect(NativeStoreBilling.syncPurchases).toHaveBeenCalledTimes(1);
  });
});
