import { createApiService } from '../src/services/api';
import { createFakeApi } from './fakeApi';
import { createFakeBilling } from './fakeBilling';

const INSTALL_ID = 'install-1';

function createBillingAndApi() {
  const { adapter, grantSubscription } = createFakeApi();
  return { billing: createFakeBilling({ grantSubscription }), api: createApiService({ adapter }) };
}

test('a purchase subscribes the install on the server', async () => {
  const { billing, api } = createBillingAndApi();

  await billing.purchase('annual', INSTALL_ID);

  await expect(api.getEntitlement(INSTALL_ID)).resolves.toMatchObject({ active: true, plan: 'annual' });
});

test('reports the status of a purchase', async () => {
  const { billing } = createBillingAndApi();

  await billing.purchase('monthly', INSTALL_ID);

  await expect(billing.getStatus(INSTALL_ID)).resolves.toEqual({
    active: true,
    plan: 'monthly',
    periodStart: '2027-06-01',
  });
});

test.each([
  ['cancel', 'cancelled'],
  ['refuse', 'refused'],
  ['unavailable', 'unavailable'],
])('the outcome %s rejects a purchase with %s and grants nothing', async (outcome, code) => {
  const { billing, api } = createBillingAndApi();
  billing.setOutcome(outcome);

  await expect(billing.purchase('monthly', INSTALL_ID)).rejects.toMatchObject({ code });
  await expect(api.getEntitlement(INSTALL_ID)).resolves.toMatchObject({ active: false });
});

test('restores nothing without an earlier purchase', async () => {
  const { billing } = createBillingAndApi();

  await expect(billing.restore(INSTALL_ID)).resolves.toEqual({ active: false, plan: 'none', periodStart: null });
});

test('restores an earlier purchase to a new install', async () => {
  const { billing, api } = createBillingAndApi();
  billing.setRestorablePlan('annual');

  await billing.restore(INSTALL_ID);

  await expect(api.getEntitlement(INSTALL_ID)).resolves.toMatchObject({ active: true, plan: 'annual' });
});
