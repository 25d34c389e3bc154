import { unavailableBilling } from '../../../src/services/native/billing';

test.each(['getProducts', 'buy', 'restore'])(
  '%s rejects with storeUnavailable',
  async method => {
    await expect(unavailableBilling[method]('scoring')).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
  },
);
