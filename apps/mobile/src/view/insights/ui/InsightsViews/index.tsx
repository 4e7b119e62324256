import {
  bestAndWorst,
  measurableIn,
  splitsDistorting,
  type Valuation,
  type ValuedHolding,
} from '@kesedar/core/portfolio';
import {
  FoundNotice,
  HoldingRow,
  useFoundActions,
  useHoldingText,
  useRoutedHolding,
  useValuation,
} from '~/entity/holding';
import { useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { dotted, EmptyState, Header, MissingScreen, Notice, Screen } from '~/shared/ui';
import { useInvestment } from '../../model/useInvestment';
import { Allocation } from '../Allocation';
import { Alternatives } from '../Alternatives';
import { Attribution, Inflation, Return } from '../Measures';
import { Places } from '../Places';
import { Topic } from '../Topic';

interface ReturnsProps {
  holdings: readonly ValuedHolding[];
  rates: Valuation['rates'];
  footnote?: string;
}

function Returns({ holdings, rates, footnote }: ReturnsProps) {
  const { t } = useTranslation('insights');
  const text = useHoldingText();
  const { counted, leftOut: unknown } = measurableIn(holdings);
  const { investment, leftOut: unvalued } = useInvestment(counted);
  const leftOut = [...unknown, ...unvalued];
  const splits = splitsDistorting(holdings, useFoundActions());
  const measured = { holdings: counted, investment, rates };
  if (investment.flows.length === 0)
    return (
      <EmptyState icon="analytics-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  return (
    <>
      <FoundNotice found={splits} />
      {leftOut.length > 0 && (
        <Notice
          icon="time-outline"
          title={t('leftOut', { names: text.names(leftOut) })}
          className="mt-4"
        />
      )}
      <Return {...measured} footnote={footnote} />
      <Inflation {...measured} />
      <Attribution {...measured} />
      <Alternatives {...measured} />
    </>
  );
}

export function PortfolioInsightsView() {
  const { t } = useTranslation(['insights', 'portfolio']);
  const currency = useSetting('displayCurrency');
  const valuation = useValuation();
  const found = useFoundActions();
  const ranked = bestAndWorst(valuation, currency);
  return (
    <Screen header={<Header title={t('portfolio:insights')} />}>
      <Allocation valuation={valuation} currency={currency} />
      <Returns
        holdings={valuation.holdings}
        rates={valuation.rates}
        footnote={t('returns.counted')}
      />
      <Places valuation={valuation} currency={currency} />
      {ranked.best.length > 0 &&
        (['best', 'worst'] as const).map((end) => (
          <Topic key={end} title={t(end)}>
            {ranked[end].map((valued) => (
              <HoldingRow
                key={valued.holding.id}
                valued={valued}
                currency={currency}
                doubted={splitsDistorting([valued], found).length > 0}
              />
            ))}
          </Topic>
        ))}
    </Screen>
  );
}

export function HoldingInsightsView() {
  const { t } = useTranslation(['portfolio', 'insights']);
  const text = useHoldingText();
  const { valued, holdings, rates } = useRoutedHolding();
  if (!valued) return <MissingScreen />;
  const linked = holdings.filter(({ position }) => position.linked === valued.position.linked);
  const others = linked.filter((other) => other !== valued);
  const footnote =
    others.length > 0 ? t('insights:returns.together', { names: text.names(others) }) : undefined;
  return (
    <Screen header={<Header title={dotted(t('insights'), text.name(valued.holding))} />}>
      <Returns holdings={linked} rates={rates} footnote={footnote} />
    </Screen>
  );
}
