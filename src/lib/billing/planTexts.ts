import type { Entitlement, PlanId, Tier } from '../../domain/entitlement';
import { MAX_FREE_ACTIVE_PROJECTS } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import type { Plan, Storefront } from '../../services/Billing';

export const PLAN_NAMES: Record<PlanId, string> = { yearly: 'Yearly', monthly: 'Monthly' };
const PERIOD_NAMES: Record<PlanId, string> = { yearly: 'year', monthly: 'month' };

export interface PlanStatus {
  title: string;
  detail: string;
}

interface PlanStatusInput {
  tier: Tier;
  entitlement: Entitlement;
  activeProjectCount: number;
  storefront: Storefront;
  formatDate: (epochMs: number) => string;
}

/** Returns "$19.99 a year". */
export function formatPlanPrice(plan: Plan): string {
  return `${plan.price} a ${PERIOD_NAMES[plan.id]}`;
}

export function formatRenewalTerms(plan: Plan): string {
  const renewalText = `${formatPlanPrice(plan)}, auto-renewing until you cancel.`;
  if (plan.trialDayCount === null) return renewalText;
  return `${formatCount(plan.trialDayCount, 'day')} free, then ${renewalText}`;
}

function describeProjectUsage(activeProjectCount: number): string {
  const readOnlyCount = activeProjectCount - MAX_FREE_ACTIVE_PROJECTS;
  if (readOnlyCount > 0) return `${formatCount(readOnlyCount, 'project is', 'projects are')} read-only`;
  return `${activeProjectCount} of ${MAX_FREE_ACTIVE_PROJECTS} active projects`;
}

export function describePlanStatus(input: PlanStatusInput): PlanStatus {
  const { tier, entitlement, activeProjectCount, storefront, formatDate } = input;
  const { plan, trialEndsAt, expiresAt } = entitlement;
  const usageText = describeProjectUsage(activeProjectCount);

  if (plan === 'none') return { title: 'Free plan', detail: usageText };
  if (tier === 'lapsed') return { title: 'Pro has ended', detail: `Everything is kept\n${usageText}` };

  const title = 'Benchnote Pro';
  if (tier === 'trial' && trialEndsAt !== null) return { title, detail: `Free trial ends ${formatDate(trialEndsAt)}` };
  if (!storefront.reportsExpiry || expiresAt === null) return { title, detail: `${PLAN_NAMES[plan]} plan` };
  return { title, detail: `${PLAN_NAMES[plan]}, through ${formatDate(expiresAt)}` };
}
