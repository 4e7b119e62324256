import {
  HOLDING_TYPES,
  holdingKeyOf,
  holdingRulesOf,
  holdingTypeFor,
  transactionFormValues,
} from '@kesedar/core/portfolio';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from '~/shared/i18n';
import { goBack, newId, useToday } from '~/shared/lib';
import { showToast } from '~/shared/ui';
import { InstrumentPicker } from '../InstrumentPicker';
import { TransactionForm } from '../TransactionForm';

type Param = 'type' | 'instrumentId' | 'bank' | 'quantity' | 'unitPrice' | 'total' | 'picked';

/** The picker, and over it the same address again with the instrument named: the form. */
export function NewHoldingView() {
  const { t } = useTranslation('portfolio');
  const { type, instrumentId, bank, quantity, unitPrice, total, picked } =
    useLocalSearchParams<Partial<Record<Param, string>>>();
  const today = useToday();
  const [serial] = useState(newId);

  if (!instrumentId) {
    return (
      <InstrumentPicker
        title={t('addHolding')}
        initialType={HOLDING_TYPES.find((known) => known === type)}
        onPick={(pickedType, id) =>
          router.push({
            pathname: '/holding/new',
            params: { type: pickedType, instrumentId: id, picked: 'yes' },
          })
        }
      />
    );
  }
  const usual = holdingKeyOf(instrumentId);
  const holding = { bank, ...usual, type: holdingTypeFor(usual.instrumentId, type) };
  const { opening, separate } = holdingRulesOf(holding);
  const key = separate ? { ...holding, serial } : holding;
  function leave() {
    if (picked) return router.dismissTo('/');
    showToast(t('form.added'));
    goBack();
  }
  return (
    <TransactionForm
      newHolding
      initial={transactionFormValues(opening, key, { date: today, quantity, unitPrice, total })}
      onSaved={leave}
    />
  );
}
