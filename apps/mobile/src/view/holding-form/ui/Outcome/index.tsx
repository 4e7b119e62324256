import { LIRA_ID } from '@kesedar/core/portfolio';
import { useTranslation } from 'react-i18next';
import { toneOfFigure, useHoldingText } from '~/entity/holding';
import { Fact, Panel } from '~/shared/ui';
import type { TransactionFormState } from '../../model/useTransactionForm';

/** What saving would do. */
export function Outcome({ state: { values, outcome } }: { state: TransactionFormState }) {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  if (!outcome) return null;
  const { kind, currency, instrumentId, fee } = values;
  const priced = instrumentId !== LIRA_ID;
  const realised = outcome.realised[currency];
  const paid = priced && outcome.net !== '0';
  const charged = paid && Number(fee) > 0;
  // On a first purchase, the quantity and the average would only repeat the fields above.
  const first = outcome.heldBefore === '0';
  if (first && !paid) return null;
  return (
    <Panel>
      {paid && (
        <>
          {charged && <Fact label={t('form.feeIncluded')} value={text.money(fee, currency)} />}
          <Fact
            label={t(kind === 'buy' ? 'form.paid' : 'form.received')}
            value={text.money(outcome.net, currency)}
          />
        </>
      )}
      {priced && kind === 'sell' && (
        <Fact
          label={t('closed.total')}
          value={text.money(realised, currency, { signed: true })}
          tone={toneOfFigure(realised)}
        />
      )}
      {!first && kind !== 'dividend' && (
        <Fact label={t('form.heldAfter')} value={text.quantity(outcome.heldAfter, instrumentId)} />
      )}
      {priced && (charged || !first) && kind !== 'sell' && kind !== 'dividend' && (
        <Fact
          label={t('form.averageAfter')}
          value={text.ownPrice(outcome.averageAfter[currency], currency)}
        />
      )}
    </Panel>
  );
}
