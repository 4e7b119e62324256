import { CURRENCIES, signOf } from '@kesedar/core/money';
import { heldOn, LIRA_ID } from '@kesedar/core/portfolio';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHoldingText } from '~/entity/holding';
import { ChoiceField, NumberField } from '~/shared/form';
import { useToday } from '~/shared/lib';
import type { TransactionFormState } from '../../model/useTransactionForm';
import { WithShortcut } from '../WithShortcut';

const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({ value, label: value }));

interface Props {
  state: TransactionFormState;
}

function QuantityField({ state: { values, context, enter } }: Props) {
  const { t } = useTranslation(['portfolio', 'common']);
  const text = useHoldingText();
  const { kind, type, instrumentId, date } = values;
  const held = kind === 'sell' ? heldOn(context, values, date) : '0';
  const label = t(instrumentId === LIRA_ID ? 'form.withdrawAll' : 'form.sellAll');
  return (
    <WithShortcut
      hint={t('form.held', { quantity: text.quantity(held, instrumentId) })}
      shortcut={signOf(held) > 0 && { label, onPress: () => enter('quantity', held) }}>
      <NumberField
        large
        autoFocus={!context.editing}
        name="quantity"
        label={type === 'cash' ? t('common:amount') : t('form.quantity')}
        unit={text.unit(instrumentId)}
      />
    </WithShortcut>
  );
}

function MoneyField({ state, label }: Props & { label: string }) {
  const { t } = useTranslation('portfolio');
  return (
    <View className="flex-row gap-3">
      <NumberField
        {...state.proposed('price')}
        selectTextOnFocus
        autoFocus={state.values.kind === 'dividend' && !state.context.editing}
        label={label}
        className="flex-1"
      />
      <ChoiceField
        control="sheet"
        name="currency"
        label={t('form.currency')}
        options={CURRENCY_OPTIONS}
        className="w-[108px]"
      />
    </View>
  );
}

function PriceField({ state }: Props) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  const { values, isProposed, swapPrice } = state;
  const isToday = values.date === useToday();
  const byTotal = values.pricedBy === 'total';
  const other = byTotal ? 'unitPrice' : 'total';
  const totalLabel = values.kind === 'buy' ? 'totalPaid' : 'totalReceived';
  const source = isProposed('price') ? t(isToday ? 'todaysPrice' : 'thatDaysPrice') : undefined;
  return (
    <WithShortcut
      hint={byTotal ? t('beforeFee') : source}
      shortcut={{ label: t(`enterBy.${other}`), onPress: swapPrice }}>
      <MoneyField state={state} label={t(byTotal ? totalLabel : 'unitPrice')} />
    </WithShortcut>
  );
}

/** How much, in the terms of the transaction's kind. */
export function AmountFields({ state }: Props) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  const { kind, instrumentId } = state.values;
  if (kind === 'dividend') return <MoneyField state={state} label={t('dividend')} />;
  if (kind === 'bonus')
    return (
      <NumberField
        large
        autoFocus={!state.context.editing}
        name="bonusPercent"
        label={t('bonusPercent')}
        unit="%"
        hint={t('bonusHint')}
      />
    );
  if (kind === 'split') {
    return (
      <View className="flex-row gap-3">
        <NumberField large name="divisor" label={t('divisor')} className="flex-1" />
        <NumberField large name="factor" label={t('factor')} className="flex-1" />
      </View>
    );
  }
  return (
    <>
      <QuantityField state={state} />
      {kind !== 'gift' && instrumentId !== LIRA_ID && <PriceField state={state} />}
    </>
  );
}
