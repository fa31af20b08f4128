import { canSyncProduction, getAdvancedAccess, isSubscribed } from './entitlement';

const SUBSCRIPTION = {
  active: true,
  advancedUsed: 3,
  advancedLimit: 10,
  resetDate: '2027-07-01',
  checkedAt: '2027-06-10T12:00:00.000Z',
};

function createState({ now = SUBSCRIPTION.checkedAt, ...overrides } = {}) {
  return {
    now: new Date(now),
    entitlement: SUBSCRIPTION,
    freeSync: { productionId: 'first' },
    isOnline: true,
    ...overrides,
  };
}

describe('isSubscribed', () => {
  test('trusts the cache for seven days', () => {
    expect(isSubscribed(createState({ now: '2027-06-17T12:00:00Z' }))).toBe(true);
  });

  test('ignores a cache older than seven days', () => {
    expect(isSubscribed(createState({ now: '2027-06-17T12:00:01Z' }))).toBe(false);
  });

  test('ignores a cache dated far in the future', () => {
    expect(isSubscribed(createState({ now: '2026-06-10T12:00:00Z' }))).toBe(false);
  });

  test('is false after a lapse', () => {
    expect(isSubscribed(createState({ entitlement: { ...SUBSCRIPTION, active: false } }))).toBe(false);
  });
});

describe('canSyncProduction', () => {
  test('allows any production while the free sync is unused', () => {
    expect(canSyncProduction(createState({ entitlement: null, freeSync: null }), 'second')).toBe(true);
  });

  test('keeps the free production free', () => {
    expect(canSyncProduction(createState({ entitlement: null }), 'first')).toBe(true);
  });

  test('refuses a second production without a subscription', () => {
    expect(canSyncProduction(createState({ entitlement: null }), 'second')).toBe(false);
  });

  test('allows a second production with a subscription', () => {
    expect(canSyncProduction(createState(), 'second')).toBe(true);
  });
});

describe('getAdvancedAccess', () => {
  test('reports the remaining allowance', () => {
    expect(getAdvancedAccess(createState())).toEqual({
      status: 'available',
      remainingCount: 7,
      limit: 10,
      resetDate: '2027-07-01',
    });
  });

  test('is used up when the limit is lowered below the usage', () => {
    const state = createState({ entitlement: { ...SUBSCRIPTION, advancedLimit: 2 } });

    expect(getAdvancedAccess(state)).toMatchObject({ status: 'used_up', remainingCount: 0 });
  });

  test('is locked without a subscription', () => {
    expect(getAdvancedAccess(createState({ entitlement: null })).status).toBe('locked');
  });

  test('reports offline before locked', () => {
    expect(getAdvancedAccess(createState({ entitlement: null, isOnline: false })).status).toBe('offline');
  });
});
