import { bookAfter, type Book } from '@kesedar/core/book';
import type { LoanReading, LoanRow } from '@kesedar/core/document';
import {
  IMPORT_KINDS,
  loanFiguresForm,
  loanFiguresValues,
  loanMatching,
  type ImportPlan,
  type LoanFigures,
} from '@kesedar/core/import';
import { LOAN_KINDS, loanRepayments } from '@kesedar/core/loan';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useLoanName } from '~/entity/debt';
import { useBook } from '~/shared/db';
import { ChoiceField, DateField, NumberField, TextField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Band, dotted, Fact, Notice, TextLink } from '~/shared/ui';
import type { PreviewProps } from '../../model/props';
import { openNewRow, openRow } from '../../model/routes';
import { useLines } from '../../model/useLines';
import { LineList } from '../LineList';
import { OutcomeSection } from '../OutcomeSection';
import { PreviewScreen } from '../PreviewScreen';

const HALF = 'min-w-36 flex-1';

function LoanOutcome({ plan: { writes, targets } }: { plan: ImportPlan }) {
  const { t } = useTranslation('imports', { keyPrefix: 'loan' });
  const format = useFormat();
  const repayment = loanRepayments(bookAfter(useBook(), writes)).find(({ loan }) =>
    targets.includes(loan.id)
  );
  if (!repayment) return null;
  const [next] = repayment.unpaid;
  return (
    <OutcomeSection>
      <Fact label={t('remaining')} value={format.kurus(repayment.remainingPrincipal)} />
      <Fact label={t('left')} value={String(repayment.unpaid.length)} />
      {next && (
        <Fact
          label={t('next')}
          value={dotted(format.kurus(next.amount), format.day(next.dueDate))}
        />
      )}
    </OutcomeSection>
  );
}

export function LoanPreview({ draft, tile }: PreviewProps<LoanReading>) {
  const { t } = useTranslation(['imports', 'loans']);
  const format = useFormat();
  const today = useToday();
  const book = useBook();
  const loanName = useLoanName();
  const { reading } = draft;
  const lines = useLines<LoanRow>(draft);

  const [values] = useState(() =>
    loanFiguresValues(reading, loanMatching(book.Loan, reading), today)
  );
  const schema = loanFiguresForm(draft.lines.length);
  const form = useSchemaForm(schema, values);
  const typed = schema.safeParse(useWatch({ control: form.control })).data;
  const [opened, setOpened] = useState(reading.warnings.some(({ field }) => field === 'startDate'));

  const planWith = (figures: LoanFigures) => (records: Book) =>
    IMPORT_KINDS.loanPlan.plan(records, { reading, figures, lines: lines ?? [] });
  const plan = planWith(typed ?? { loanId: '', name: '', kind: values.kind, paid: 0 })(book);

  function prepare(figures: LoanFigures) {
    if (plan.terms) return planWith(figures);
    const faulty = plan.lines.findIndex(({ included }) => !included);
    if (faulty >= 0) openRow(faulty, plan.lines[faulty]);
    else if (lines) openNewRow();
    return undefined;
  }

  const describe = ({ row }: { row: LoanRow }) => ({
    title: t('loan.row', { no: row.no }),
    details: [format.day(row.dueDate)],
    value: format.money(row.amount),
    note: row.no - (reading.rows[0]?.no ?? 1) < (typed?.paid ?? 0) && t('loan.isPaid'),
  });

  return (
    <PreviewScreen
      {...{ draft, tile, form, prepare }}
      subject={dotted(reading.bank, t('after.parts', { count: draft.lines.length }))}
      onApplied={() => router.dismissTo('/debts')}>
      {book.Loan.length > 0 && (
        <ChoiceField
          control="sheet"
          name="loanId"
          label={t('loan.which')}
          options={[
            { value: '', label: t('loan.create') },
            ...book.Loan.map((loan) => ({ value: loan.id, label: loanName(loan) })),
          ]}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        {(['principal', 'monthlyRate'] as const).map((name) => (
          <NumberField
            key={name}
            name={name}
            label={t(`fields.${name}`)}
            unit={name === 'monthlyRate' ? '%' : undefined}
            hint={values[name] ? undefined : t('loan.fromRows')}
            className={HALF}
          />
        ))}
      </View>
      <NumberField whole name="paid" label={t('loan.paid')} />
      {opened || !schema.shape.startDate.safeParse(values.startDate).success ? (
        <>
          <TextField name="name" label={t('loan.name')} />
          <ChoiceField
            name="kind"
            label={t('loan.kind')}
            options={LOAN_KINDS.map((value) => ({ value, label: t(`loans:kinds.${value}`) }))}
          />
          <DateField name="startDate" label={t('fields.startDate')} />
        </>
      ) : (
        <TextLink
          chevron
          label={t('loan.more')}
          onPress={() => setOpened(true)}
          className="-my-2"
        />
      )}
      {lines && !plan.terms && (
        <Notice
          icon="warning-outline"
          title={t('loan.incomplete')}
          message={t('loan.incompleteWhy')}
        />
      )}
      <View className="-mt-4">
        <Band />
      </View>
      <LineList
        title={t('loan.rows')}
        draft={draft}
        lines={lines && plan.lines}
        describe={describe}
      />
      {typed && <LoanOutcome plan={plan} />}
    </PreviewScreen>
  );
}
