import { bestAndWorst, LIRA_ID, type Valuation, type ValuedHolding } from '@kesedar/core/portfolio';
import { useTranslation } from 'react-i18next';
import {
  hasGift,
  HoldingRow,
  useHoldingText,
  useRoutedHolding,
  useValuation,
} from '~/entity/holding';
import { useSetting } from '~/shared/db';
import { dotted, EmptyState, Header, MissingScreen, Notice, Screen } from '~/shared/ui';
import { useInvestment } from '../../model/useInvestment';
import { Allocation } from '../Allocation';
import { Alternatives, Attribution, Inflation, Return } from '../Measures';
import { Topic } from '../Topic';

function Returns({
  holdings,
  rates,
}: {
  holdings: readonly ValuedHolding[];
  rates: Valuation['rates'];
}) {
  const { t } = useTranslation('insights');
  const text = useHoldingText();
  const { investment, leftOut } = useInvestment(holdings);
  if (investment.flows.length === 0)
    return (
      <EmptyState icon="analytics-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  return (
    <>
      {leftOut.length > 0 && (
        <Notice
          icon="time-outline"
          title={t('leftOut', { names: text.names(leftOut) })}
          className="mt-4"
        />
      )}
      <Return investment={investment} gifts={holdings.some(hasGift)} />
      <Inflation investment={investment} />
      <Attribution investment={investment} rates={rates} />
      <Alternatives investment={investment} rates={rates} />
    </>
  );
}

export function PortfolioInsightsView() {
  const { t } = useTranslation(['insights', 'portfolio']);
  const currency = useSetting('displayCurrency');
  const valuation = useValuation();
  const open = valuation.open.filter(({ holding }) => holding.instrumentId !== LIRA_ID);
  const ranked = bestAndWorst({ ...valuation, open }, currency);
  return (
    <Screen header={<Header title={t('portfolio:insights')} />}>
      <Allocation valuation={valuation} currency={currency} />
      <Returns holdings={valuation.holdings} rates={valuation.rates} />
      {ranked.best.length > 0 &&
        (['best', 'worst'] as const).map((end) => (
          <Topic key={end} title={t(end)}>
            {ranked[end].map((valued) => (
              <HoldingRow key={valued.holding.id} valued={valued} currency={currency} />
            ))}
          </Topic>
        ))}
    </Screen>
  );
}

export function HoldingInsightsView() {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  const { valued, rates } = useRoutedHolding();
  if (!valued) return <MissingScreen />;
  return (
    <Screen header={<Header title={dotted(t('insights'), text.name(valued.holding))} />}>
      <Returns holdings={[valued]} rates={rates} />
    </Screen>
  );
}
