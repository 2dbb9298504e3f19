import { FREE_ENTITLEMENT, getNextTierChangeTime, getTier, mergeEntitlement } from './entitlement';

const trial = { plan: 'yearly', active: true, trialEndsAt: 100, expiresAt: 200, checkedAt: 0 };

describe('getTier', () => {
  it.each([
    [99, 'trial'],
    [100, 'paid'],
    [199, 'paid'],
    [200, 'lapsed'],
  ])('at %d ms is %s', (nowMs, expectedTier) => {
    expect(getTier(trial, nowMs)).toBe(expectedTier);
  });

  it('is free without a plan', () => {
    expect(getTier(FREE_ENTITLEMENT, 0)).toBe('free');
  });

  it('is lapsed for a plan that was revoked before its expiry', () => {
    expect(getTier({ ...trial, active: false }, 0)).toBe('lapsed');
  });
});

describe('getNextTierChangeTime', () => {
  it.each([
    [0, 100],
    [100, 200],
    [200, null],
  ])('at %d ms is %p', (nowMs, expectedTime) => {
    expect(getNextTierChangeTime(trial, nowMs)).toBe(expectedTime);
  });
});

describe('mergeEntitlement', () => {
  it('keeps only the plan of a subscription that is no longer reported', () => {
    expect(mergeEntitlement(trial, FREE_ENTITLEMENT)).toEqual({ ...FREE_ENTITLEMENT, plan: 'yearly' });
  });

  it('keeps the trial end of the same plan', () => {
    expect(mergeEntitlement(trial, { ...trial, trialEndsAt: null }).trialEndsAt).toBe(100);
  });

  it('drops the trial end when the plan changes', () => {
    expect(mergeEntitlement(trial, { ...trial, plan: 'monthly', trialEndsAt: null }).trialEndsAt).toBeNull();
  });
});
