import { LIRA_ID } from '@kesedar/core';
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
  return (
    <Panel>
      {priced && outcome.net !== '0' && (
        <>
          {Number(fee) > 0 && (
            <Fact label={t('form.feeIncluded')} value={text.money(fee, currency)} />
          )}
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
      {kind !== 'dividend' && (
        <Fact label={t('form.heldAfter')} value={text.quantity(outcome.heldAfter, instrumentId)} />
      )}
      {priced && kind !== 'sell' && kind !== 'dividend' && (
        <Fact
          label={t('form.averageAfter')}
          value={text.ownPrice(outcome.averageAfter[currency], currency)}
        />
      )}
    </Panel>
  );
}
