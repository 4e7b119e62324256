export type Series = readonly (number | null)[];

/** The reference may stretch the scale this many times before the main line would look flat. */
const MOST_STRETCH = 4;

const boundsOf = (series: Series) => {
  const known = series.filter((value) => value !== null);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  return { low, high, span: high - low };
};

/** Where the line is highest and lowest. A flat line has only the one. */
export function extremesOf(values: Series) {
  const { low, high, span } = boundsOf(values);
  const at = (value: number, above: boolean) => ({
    value,
    above,
    index: values.lastIndexOf(value),
  });
  return span > 0 ? [at(high, true), at(low, false)] : [at(high, true)];
}

/** How much of the width an extreme's label may take, to either side. */
const LABEL_SHARE = 0.25;

/** The level that an extreme's label stands beyond: its own, or a reference's that would cross it. */
export function labelLevel(
  { value, index, above }: ReturnType<typeof extremesOf>[number],
  reference: Series,
  labelSpan: number
) {
  const reach = Math.ceil(reference.length * LABEL_SHARE);
  const { low, high } = boundsOf(reference.slice(Math.max(0, index - reach), index + reach + 1));
  if (above) return high > value && low < value + labelSpan ? high : value;
  return low < value && high > value - labelSpan ? low : value;
}

/** How much of the width a corner's label may take. */
const CORNER_SHARE = 0.45;

/** The corner that the lines stay furthest from, for a label to stand in. */
export function freestCorner(lines: readonly Series[], [bottom, top]: [number, number]) {
  const corners = (['left', 'right'] as const).flatMap((side) => {
    const near = lines.flatMap((line) => {
      const count = Math.ceil(line.length * CORNER_SHARE);
      return side === 'left' ? line.slice(0, count) : line.slice(-count);
    });
    const { low, high } = boundsOf(near);
    return [
      { side, above: false, room: low - bottom },
      { side, above: true, room: top - high },
    ];
  });
  return corners.reduce((best, corner) => (corner.room > best.room ? corner : best));
}

/** `floor` is the share of the height left free under the lowest point. */
export function fitScale(values: Series, reference: Series, floor: number) {
  const [alone, together] = [boundsOf(values), boundsOf([...values, ...reference])];
  const referenceFits = alone.span === 0 || together.span <= alone.span * MOST_STRETCH;
  const { low, high, span } = referenceFits ? together : alone;
  const domain: [number, number] =
    span > 0 ? [high - span / (1 - floor), high] : [low - 1, high + 1];
  return { domain, referenceFits };
}
