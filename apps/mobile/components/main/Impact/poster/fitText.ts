// SVG text cannot be measured before it is drawn, so these allow for the widest of the systems' bold fonts.
const WIDTHS_IN_EMS: [RegExp, number][] = [
  [/[\s.,'’·:iIjl]/, 0.3],
  [/[frt/-]/, 0.42],
  [/[mwMW%]/, 0.96],
  [/[a-z]/, 0.6],
  [/[\d$£€¥₂<]/, 0.66],
  [/[A-Z]/, 0.74],
];
const ANY_OTHER_WIDTH = 1;

export function emsOf(text: string): number {
  return [...text].reduce(
    (sum, letter) => sum + (WIDTHS_IN_EMS.find(([kind]) => kind.test(letter))?.[1] ?? ANY_OTHER_WIDTH),
    0,
  );
}

/** The largest font size, up to `size`, at which that many ems fit the width. */
export function fittedSize(size: number, ems: number, width: number): number {
  return Math.min(size, Math.floor(width / ems));
}
