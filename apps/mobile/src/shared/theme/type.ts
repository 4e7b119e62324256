/** Font size and line height, at the usual text size. */
export const TYPE = {
  hero: [34, 42],
  title: [24, 30],
  heading: [20, 26],
  section: [18, 24],
  row: [16, 22],
  body: [14, 20],
  caption: [12, 17],
} as const;

export type TypeSize = keyof typeof TYPE;
