import { daysBetween } from '@kesedar/core/calendar';
import {
  loanForm,
  loanSchedule,
  prepaymentsOf,
  type LoanRepayment,
  type LoanTerms,
} from '@kesedar/core/loan';
import { useWatch } from 'react-hook-form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Fact, Panel, Rule, Text } from '~/shared/ui';
import { LoanCosts } from '../LoanCosts';

function PlanFacts({ terms, edited }: { terms: LoanTerms; edited?: LoanRepayment }) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { instalment, rows, prepaid } = loanSchedule(
    terms,
    edited?.marks,
    edited && prepaymentsOf(edited)
  );
  const [first, last] = [rows[0], rows.at(-1)];
  if (!first || !last) return null;
  return (
    <>
      <LoanCosts terms={terms} instalment={instalment} lines={[...rows, ...prepaid]} />
      <Rule />
      <Fact label={t('form.firstDue')} value={format.day(first.dueDate)} />
      {terms.firstDueDate !== undefined && first.amount !== (rows[1]?.amount ?? instalment) && (
        <Fact
          label={t('form.firstAmount', { days: daysBetween(terms.startDate, first.dueDate) })}
          value={format.kurus(first.amount)}
        />
      )}
      <Fact label={t('form.lastDue')} value={format.day(last.dueDate)} />
    </>
  );
}

export function LoanPreview({ edited }: { edited?: LoanRepayment }) {
  const { t } = useTranslation('loans');
  const values = { ...useWatch(), alreadyPaid: '0' };
  const schema = loanForm(edited);
  // The bank's instalment is refused until its last digit, and the figures should not blink.
  const terms =
    schema.safeParse(values).data ?? schema.safeParse({ ...values, bankInstalment: '' }).data;
  return (
    <Panel title={t('form.preview')}>
      {terms ? (
        <PlanFacts terms={terms} edited={edited} />
      ) : (
        <Text tone="muted" className="pb-1">
          {t('form.previewHint')}
        </Text>
      )}
    </Panel>
  );
}
