import { createBillingService } from './billing';

test.each(['getPlans', 'purchase', 'restore', 'getStatus'])('%s rejects with unavailable', async (methodName) => {
  await expect(createBillingService()[methodName]()).rejects.toMatchObject({ code: 'unavailable' });
});
