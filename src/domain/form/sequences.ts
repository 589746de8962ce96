/** Returns the runs of consecutive non-null `items`. */
export function splitAtGaps<Item>(items: readonly (Item | null)[]): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (item === null) runs.push([]);
    else runs[runs.length - 1]?.push(item);
  }
  return runs.filter((run) => run.length > 0);
}

export function splitEvenly<Item>(items: readonly Item[], partCount: number): Item[][] {
  const getStartIndex = (part: number): number => Math.round((part * items.length) / partCount);
  return Array.from({ length: partCount }, (_, part) =>
    items.slice(getStartIndex(part), getStartIndex(part + 1)),
  );
}
