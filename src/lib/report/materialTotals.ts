import { groupBy } from '../../domain/collections';
import { formatMaterialAmount, getMaterialKey } from '../../domain/materials';
import type { MaterialUse } from '../../domain/records';

export interface MaterialTotal {
  name: string;
  sessionCount: number;
  /** One sum for each unit, such as "12 ml + 2 jars". Empty if no use has a quantity. */
  amount: string;
}

/** Ignores case and an English plural ending: "Coats" has the key of "coat", and "inches" that of "inch". */
function getUnitKey(unit: string | null): string | undefined {
  return unit?.toLowerCase().replace(/(..)(?:es|e|s)$/, '$1');
}

/** Returns the first of the longest spellings, which is the plural if any use has it. */
function getLongestUnit(uses: readonly MaterialUse[]): string | null {
  return uses.flatMap(({ unit }) => unit ?? []).sort((left, right) => right.length - left.length)[0] ?? null;
}

function formatTotalAmount(uses: readonly MaterialUse[]): string {
  const measuredUses = uses.filter(({ quantity }) => quantity !== null);
  const usesByUnit = groupBy(measuredUses, ({ unit }) => getUnitKey(unit));
  return [...usesByUnit.values()]
    .map((unitUses) =>
      formatMaterialAmount({
        quantity: unitUses.reduce((sum, { quantity }) => sum + (quantity ?? 0), 0),
        unit: getLongestUnit(unitUses),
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
