import { isEstimatedInterest, spendKindOf, type CardSpend } from '@kesedar/core/card';
import type { CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { dotted, Row, showMenu, Tile } from '~/shared/ui';
import { spendMenu } from '../../model/menus';

const TILES = {
  purchase: { icon: 'receipt-outline', tone: 'muted' },
  refund: { icon: 'return-down-back-outline', tone: 'gain' },
  fee: { icon: 'pricetag-outline', tone: 'gold' },
  interest: { icon: 'trending-up-outline', tone: 'gold' },
  cashAdvance: { icon: 'cash-outline', tone: 'gold' },
  restructuring: { icon: 'git-merge-outline', tone: 'gold' },
} as const;

interface SpendRowProps extends CardProps {
  spend: CardSpend;
  /** Shows "4/9" in place of the icon. */
  part?: number;
  details: (string | false)[];
  value: string;
  note?: string;
}

/** A spend in any list. A tap offers what can be done with it. */
export function SpendRow({ spend, ledger, part, details, ...figures }: SpendRowProps) {
  const { t } = useTranslation('cards');
  const kind = spendKindOf(spend);
  const kindName = t(`kinds.${kind}`);
  const title = isEstimatedInterest(spend)
    ? t('due.estimated', { text: kindName })
    : spend.description || kindName;
  const tile =
    part !== undefined
      ? {
          label: `${part}/${spend.instalments}`,
          tone: kind === 'purchase' ? ('info' as const) : TILES[kind].tone,
        }
      : TILES[kind];
  return (
    <Row
      {...figures}
      leading={<Tile {...tile} />}
      title={title}
      subtitle={dotted(kind !== 'purchase' && spend.description && kindName, ...details)}
      valueTone={kind === 'refund' ? 'gain' : 'ink'}
      onPress={() => showMenu(title, spendMenu(spend, ledger))}
    />
  );
}
