import { splitsDistorting } from '@kesedar/core/portfolio';
import { union } from 'es-toolkit';
import { ActionCard, openFoundActions, useFoundActions } from '~/entity/holding';
import { useTranslation } from '~/shared/i18n';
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
  const unanswered = useFoundActions();
  const splits = splitsDistorting([valued], unanswered);
  const own = unanswered.filter(({ holding }) => holding.id === valued.holding.id);
  const [first, ...others] = union(splits, own);
  return (
    <>
      <UsListingNotice valued={valued} />
      {first && <ActionCard found={first} />}
      {others.length > 0 && (
        <TextLink
          chevron
          label={t('actions.more', { count: others.length })}
          onPress={openFoundActions}
          className="-mt-2 self-start"
        />
      )}
      <FreeGiftNotice valued={valued} />
      <HoldingChart valued={valued} />
      <HoldingProfit {...props} doubted={splits.length > 0} />
      {valued.position.rules.withholding && <FundProceeds valued={valued} />}
    </>
  );
}
