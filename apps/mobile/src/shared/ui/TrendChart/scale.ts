export type Series = readonly (number | null)[];

/** The reference may stretch the scale this many times before the main line would look flat. */
const MOST_STRETCH = 4;

const boundsOf = (series: Series) => {
  const known = series.filter((value) => value !== null);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  return { low, high, span: high - low };
};

/** `floor` is the share of the height left free under the lowest point. */
export function fitScale(values: Series, reference: Series, floor: number) {
  const [alone, together] = [boundsOf(values), boundsOf([...values, ...reference])];
  const referenceFits = alone.span === 0 || together.span <= alone.span * MOST_STRETCH;
  const { low, high, span } = referenceFits ? together : alone;
  const domain: [number, number] =
    span > 0 ? [high - span / (1 - floor), high] : [low - 1, high + 1];
  return { domain, referenceFits };
}
