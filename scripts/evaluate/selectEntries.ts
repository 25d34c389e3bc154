/** Selects the entries whose id contains `idFilter`; throws when there is none. */
export function selectEntries<Entry extends { id: string }>(
  entries: readonly Entry[],
  idFilter: string,
): Entry[] {
  const selectedEntries = entries.filter(({ id }) => id.includes(idFilter));
  if (selectedEntries.length === 0) {
    throw new RangeError(`no entry has an id that contains "${idFilter}"`);
  }
  return selectedEntries;
}
