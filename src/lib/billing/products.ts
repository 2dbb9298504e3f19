import type { PlanId } from '../../domain/entitlement';

/** In display order. The first is preselected. */
export const PLAN_IDS: readonly PlanId[] = ['yearly', 'monthly'];

/** The same ids are configured in App Store Connect and in Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'app.benchnote.pro.yearly',
  monthly: 'app.benchnote.pro.monthly',
};

/** Parses an ISO 8601 period such as "P2W" or "P14D". Returns `null` for months and years, whose length varies. */
export function parsePeriodDayCount(period: string): number | null {
  const [, weekCount = 0, dayCount = 0] = /^P(?:(\d+)W)?(?:(\d+)D)?$/.exec(period) ?? [];
  const totalDayCount = Number(weekCount) * 7 + Number(dayCount);
  return totalDayCount === 0 ? null : totalDayCount;
}
