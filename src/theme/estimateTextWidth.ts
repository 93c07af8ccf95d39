/** Advance widths of Inter SemiBold and Bold with tabular numerals, in em. The first match applies. */
const CHARACTER_WIDTHS = [
  { characters: '0123456789−+$S', width: 0.655 },
  { characters: ' \u00a0.,ijlíI', width: 0.275 },
  { characters: '/()frt', width: 0.4 },
  { characters: '%', width: 1.02 },
  { characters: 'mwMW—…', width: 0.96 },
  { characters: 'abcdeghknopqsuvxyzáéñóúü', width: 0.61 },
];
const DEFAULT_CHARACTER_WIDTH = 0.74;

/** Returns the approximate width of `text` on one line, in the unit of `fontSize`. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    const match = CHARACTER_WIDTHS.find(({ characters }) => characters.includes(character));
    width += match?.width ?? DEFAULT_CHARACTER_WIDTH;
  }
  return width * fontSize;
}
