/** English uses the singular for 1 only. */
export function formatEnglishCount(count: number, singular: string): string {
  return `${count} ${singular}${count === 1 ? '' : 's'}`;
}

/** French uses the singular for 0 and 1. */
export function formatFrenchCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count < 2 ? singular : plural}`;
}
