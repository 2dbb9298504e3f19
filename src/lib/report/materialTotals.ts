import { groupBy } from '../../domain/collections';
import { formatMaterialAmount, getMaterialKey } from '../../domain/materials';
import type { MaterialUse } from '../../domain/records';

export interface MaterialTotal {
  name: string;
  sessionCount: number;
  /** One sum for each unit, such as "12 ml + 2 jars". Empty if no use has a quantity. */
  amount: string;
}

function formatTotalAmount(uses: readonly MaterialUse[]): string {
  const measuredUses = uses.filter(({ quantity }) => quantity !== null);
  const usesByUnit = groupBy(measuredUses, ({ unit }) => unit?.toLowerCase());
  return [...usesByUnit.values()]
    .map((unitUses) =>
      formatMaterialAmount({
        quantity: unitUses.reduce((sum, { quantity }) => sum + (quantity ?? 0), 0),
        unit: unitUses[0]?.unit ?? null,
      }),
    )
    .join(' + ');
}

/** Returns one total for each distinct material, in order of first use and with the spelling of that use. */
export function getMaterialTotals(materialUses: readonly MaterialUse[]): MaterialTotal[] {
  const usesByKey = groupBy(materialUses, ({ materialName }) => getMaterialKey(materialName));
  return [...usesByKey].map(([key, uses]) => ({
    name: uses[0]?.materialName ?? key,
    sessionCount: new Set(uses.map(({ sessionId }) => sessionId)).size,
    amount: formatTotalAmount(uses),
  }));
}
