import type { Currency } from '@kesedar/core/money';
import { fineGoldIn, type Valuation } from '@kesedar/core/portfolio';
import { useHoldingText } from '~/entity/holding';
import { useTranslation } from '~/shared/i18n';
import { SectionTitle } from '~/shared/ui';

interface GroupTitleProps {
  group: Valuation['groups'][number];
  currency: Currency;
}

export function GroupTitle({ group: { type, holdings, figures }, currency }: GroupTitleProps) {
  const { t } = useTranslation('portfolio');
  const text = useHoldingText();
  const fineGold = fineGoldIn(holdings);
  return (
    <SectionTitle
      title={t(`groups.${type}`)}
      remark={fineGold && t('fine', { grams: text.grams(fineGold) })}
      aside={text.brief(figures[currency].value, currency)}
    />
  );
}
