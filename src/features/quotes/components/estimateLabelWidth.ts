/** An upper bound of the mean character width in the label text variant, in points. */
const CHARACTER_WIDTH = 8.2;

export function estimateLabelWidth(text: string): number {
  return text.length * CHARACTER_WIDTH;
}
