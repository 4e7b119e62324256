import { useTranslation } from 'react-i18next';
import { ActionCard, openFoundActions, useFoundActions } from '~/entity/holding';
import { TextLink } from '~/shared/ui';
import type { HoldingProps } from '../../model/props';
import { FreeGiftNotice } from '../FreeGiftNotice';
import { FundProceeds } from '../FundProceeds';
import { HoldingChart } from '../HoldingChart';
import { HoldingProfit } from '../HoldingProfit';
import { UsListingNotice } from '../UsListingNotice';

export function MarketHolding(props: HoldingProps) {
  const { t } = useTranslation('portfolio');
  const { valued } = props;
  const found = useFoundActions().filter(({ holding }) => holding.id === valued.holding.id);
  const split = found.find(({ action }) => action.kind === 'split');
  const first = split ?? found[0];
  return (
    <>
      <UsListingNotice valued={valued} />
      {first && <ActionCard found={first} />}
      {found.length > 1 && (
        <TextLink
          chevron
          label={t('actions.more', { count: found.length - 1 })}
          onPress={openFoundActions}
          className="-mt-2 self-start"
        />
      )}
      <FreeGiftNotice valued={valued} />
      <HoldingChart valued={valued} />
      <HoldingProfit {...props} doubted={split !== undefined} />
      {valued.position.rules.withholding && <FundProceeds valued={valued} />}
    </>
  );
}
