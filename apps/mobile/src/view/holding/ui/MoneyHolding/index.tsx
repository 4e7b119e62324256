import { openHoldingPage } from '~/entity/holding';
import { useTranslation } from '~/shared/i18n';
import { Button } from '~/shared/ui';
import type { HoldingProps } from '../../model/props';
import { HoldingProfit } from '../HoldingProfit';

export function MoneyHolding(props: HoldingProps) {
  const { t } = useTranslation('portfolio');
  return (
    <>
      <Button
        variant="quiet"
        icon="create-outline"
        label={t('money.setBalance')}
        onPress={() => openHoldingPage(props.valued.holding.id, 'balance')}
        className="mt-3"
      />
      <HoldingProfit {...props} />
    </>
  );
}
