import type { Currency } from '@kesedar/core/money';
import { gapsIn, isQuoted, type ValuedHolding } from '@kesedar/core/portfolio';
import { useTranslation } from '~/shared/i18n';
import { Notice } from '~/shared/ui';
import { openHoldingPage } from '../../model/links';
import { useHoldingText } from '../../model/useHoldingText';
import { useAwaitingPrices } from '../../model/useValuation';

const NOTICES = [
  { gap: 'oversold', icon: 'alert-circle-outline', tone: 'loss' },
  { gap: 'unpriced', icon: 'pricetag-outline', tone: 'gold' },
  { gap: 'awaitingRates', icon: 'time-outline', tone: 'gold' },
] as const;

/** Says what the figures of these holdings leave out or cannot be trusted for. */
export function GapNotices({
  holdings,
  currency,
}: {
  holdings: readonly ValuedHolding[];
  currency: Currency;
}) {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  const gaps = gapsIn(holdings, currency);
  const loading = useAwaitingPrices(holdings);
  return NOTICES.map(({ gap, ...notice }) => {
    const [first] = gaps[gap];
    if (!first || (gap === 'unpriced' && loading)) return null;
    const setPrice = {
      label: t('holding.setPrice'),
      onPress: () => openHoldingPage(first.holding.id, 'price'),
    };
    return (
      <Notice
        key={gap}
        {...notice}
        title={t(`gaps.${gap}`, { names: text.names(gaps[gap]) })}
        message={t(`gaps.${gap}Why`)}
        action={gap === 'unpriced' && isQuoted(first.holding) ? setPrice : undefined}
        className="my-2"
      />
    );
  });
}
