/** Flattens ledger entries into list items: a heading for each day, then that day's entries. */
export function buildActivityItems(entries) {
  return entries.flatMap((entry, index) => {
    const isFirst = entries[index - 1]?.date !== entry.date;
    const isLast = entries[index + 1]?.date !== entry.date;
    const entryItem = { type: 'entry', key: entry.id, entry, isFirst, isLast };
    return isFirst
      ? [{ type: 'day', key: `day-${entry.id}`, date: entry.date }, entryItem]
      : [entryItem];
  });
}
