import type { Quote } from '@kesedar/core/api';
import { trendOf } from '@kesedar/core/market';
import { toneOfChange } from '~/shared/theme';
import { Span } from '~/shared/ui';
import { useIsStale } from '../../model/useQuotes';

export const arrowOf = (quote: Quote) => ['↓', '', '↑'][trendOf(quote) + 1];

/** Goes inside a Text. Grey when the price is stale, and absent when it has not moved. */
export function TrendArrow({ quote }: { quote: Quote | undefined }) {
  const stale = useIsStale(quote?.at);
  if (!quote) return null;
  return <Span tone={stale ? 'muted' : toneOfChange(trendOf(quote))}>{arrowOf(quote)}</Span>;
}
