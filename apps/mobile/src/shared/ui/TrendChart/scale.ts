export type Series = readonly (number | null)[];

/** The reference may stretch the scale this many times before the main line would look flat. */
const MOST_STRETCH = 4;

/** The share of the height that the area keeps under the lowest point. */
const FLOOR = 0.14;

const boundsOf = (series: Series) => {
  const known = series.filter((value) => value !== null);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  return { low, high, span: high - low };
};

export function fitScale(values: Series, reference: Series) {
  const [alone, together] = [boundsOf(values), boundsOf([...values, ...reference])];
  const referenceFits = alone.span === 0 || together.span <= alone.span * MOST_STRETCH;
  const { low, high, span } = referenceFits ? together : alone;
  const domain: [number, number] =
    span > 0 ? [high - span / (1 - FLOOR), high] : [low - 1, high + 1];
  return { domain, referenceFits };
}
