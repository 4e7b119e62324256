import { extendedDaysOf, termWithholdingOf } from '@kesedar/core/portfolio';
import { View } from 'react-native';
import { ChoiceField, NumberField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Notice, Text } from '~/shared/ui';
import type { FormPartProps } from '../../model/useTransactionForm';

const INTEREST_USES = ['added', 'paidOut'] as const;

function TermFields({ state }: FormPartProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'deposit' });
  const format = useFormat();
  const rule = state.isProposed('withholding') ? termWithholdingOf(state.values) : undefined;
  const term = state.outcome?.term;
  const days = term && extendedDaysOf(term);
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <NumberField name="yearlyRate" label={t('yearlyRate')} unit="%" className="flex-1" />
        <NumberField whole name="days" label={t('days')} unit={t('daysUnit')} className="flex-1" />
      </View>
      {term && days !== term.days && (
        <Text size="caption" tone="muted" className="-mt-2.5">
          {t('closedDay', { day: format.weekday(term.maturity), days })}
        </Text>
      )}
      <NumberField
        {...state.proposed('withholding')}
        label={t('withholding')}
        unit="%"
        hint={rule && t('withholdingRule', { day: format.day(rule.from) })}
      />
    </>
  );
}

export function OpeningFields({ state }: FormPartProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'deposit' });
  return (
    <>
      <NumberField
        large
        autoFocus={!state.context.editing}
        name="quantity"
        label={t('principal')}
        unit={state.values.currency}
      />
      <TermFields state={state} />
    </>
  );
}

export function PayoutFields({ state }: FormPartProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'deposit' });
  const format = useFormat();
  const { date, currency } = state.values;
  const term = state.outcome?.endedTerm;
  return (
    <>
      <NumberField
        {...state.proposed('interest')}
        selectTextOnFocus
        label={t('interest')}
        unit={currency}
      />
      {term && date < term.maturity && (
        <Notice
          icon="alert-circle-outline"
          title={t('early', { day: format.day(term.maturity) })}
          message={t('earlyWhy', { amount: format.money(term.net, currency) })}
        />
      )}
    </>
  );
}

export function RenewalFields({ state }: FormPartProps) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'deposit' });
  return (
    <>
      <ChoiceField
        control="pill"
        name="interestUse"
        label={t('renews')}
        options={INTEREST_USES.map((value) => ({ value, label: t(`interestUse.${value}`) }))}
      />
      <PayoutFields state={state} />
      <TermFields state={state} />
    </>
  );
}
