/** Returns whether each of `queryStems` starts one of `stems`. */
export function matchStems(stems: readonly string[], queryStems: readonly string[]): boolean {
  return queryStems.every((queryStem) => stems.some((stem) => stem.startsWith(queryStem)));
}
