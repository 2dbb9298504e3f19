/** Splits `items`, in order, into the longest runs for which `isValidGroup` holds. A single item is always valid. */
export function packGroups<Item>(items: readonly Item[], isValidGroup: (group: Item[]) => boolean): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (lastGroup !== undefined && isValidGroup([...lastGroup, item])) lastGroup.push(item);
    else groups.push([item]);
  }
  return groups;
}
