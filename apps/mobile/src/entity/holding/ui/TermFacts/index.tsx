import type { Currency } from '@kesedar/core/money';
import type { RunningTerm } from '@kesedar/core/portfolio';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Fact, Rule } from '~/shared/ui';

/** What a deposit's term comes to. */
export function TermFacts({ term, currency }: { term: RunningTerm; currency: Currency }) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'deposit' });
  const format = useFormat();
  const rate = format.percent(term.withholding, { maxDecimals: 4 });
  return (
    <>
      <Fact label={t('gross')} value={format.money(term.gross, currency)} />
      <Fact label={t('withheld', { rate })} value={format.money(`-${term.withheld}`, currency)} />
      <Fact
        label={t('net')}
        value={format.money(term.net, currency, { signed: true })}
        tone="gain"
      />
      <Rule />
      <Fact
        label={t('atMaturity', { day: format.day(term.maturity) })}
        value={format.money(term.atMaturity, currency)}
      />
    </>
  );
}
