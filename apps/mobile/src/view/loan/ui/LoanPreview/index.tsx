import { instalmentDate, loanSchedule, loanTermsForm } from '@kesedar/core/loan';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/shared/format';
import { Fact, Panel, Rule, Text } from '~/shared/ui';
import { LoanCosts } from '../LoanCosts';

export function LoanPreview() {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const terms = loanTermsForm.safeParse(useWatch()).data;
  return (
    <Panel title={t('form.preview')}>
      {terms ? (
        <>
          <LoanCosts terms={terms} {...loanSchedule(terms)} />
          <Rule />
          <Fact label={t('form.firstDue')} value={format.day(instalmentDate(terms, 1))} />
          <Fact
            label={t('form.lastDue')}
            value={format.day(instalmentDate(terms, terms.termMonths))}
          />
        </>
      ) : (
        <Text tone="muted" className="pb-1">
          {t('form.previewHint')}
        </Text>
      )}
    </Panel>
  );
}
