const NO_BREAK_SPACE = '\u00A0';
/** A unit symbol has up to three lower-case letters, in each of the app's languages. */
const SPACE_BEFORE_UNIT = /(\d) (?=[a-z]{1,3}(?:$|[\s.,;:?)/]))/g;
const LOWER_CASE_WORD = /( \p{Ll}\S*)/u;

export interface FigurePart {
  text: string;
  isUnit: boolean;
}

/** Keeps each number on one line with its unit symbol. */
export function bindUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`);
}

/** Marks the lower-case words of a figure such as `1 h 12 min` as its units. */
export function splitFigure(figure: string): FigurePart[] {
  if (!/^\d/.test(figure)) return [{ text: figure, isUnit: false }];
  return figure
    .split(LOWER_CASE_WORD)
    .map((text, index) => ({ text, isUnit: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}
