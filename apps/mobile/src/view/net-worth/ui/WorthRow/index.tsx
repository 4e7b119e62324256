import { LIRA } from '@kesedar/core/market';
import { toLira, type Currency } from '@kesedar/core/money';
import type { WorthPart } from '@kesedar/core/worth';
import { router } from 'expo-router';
import { ASSET_ICONS, assetName } from '~/entity/asset';
import { DEBT_DISPLAYS, debtSummary, sumsText, useDebts } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { dotted, Row, Tile } from '~/shared/ui';
import { CLASS_DISPLAYS } from '../../model/classes';

function useDisplayOf(part: WorthPart, whole: number) {
  const { t } = useTranslation(['worth', 'debts']);
  const format = useFormat();
  const debts = useDebts();
  if (part.of === 'asset') {
    const { asset, latest } = part.valued;
    return {
      tile: { icon: ASSET_ICONS[asset.kind] },
      title: assetName(asset),
      detail: latest
        ? t('estimate.of', { day: format.nearDay(latest.date, debts.today) })
        : t('estimate.none'),
      path: `/asset/${asset.id}`,
    };
  }
  const path = `/net-worth/${part.kind}`;
  if (part.of === 'holdings') {
    const share = (100 * part.amount) / (whole || 1);
    const detail = format.percent(share, { maxDecimals: share < 1 ? 1 : 0 });
    return { tile: CLASS_DISPLAYS[part.kind], title: t(`classes.${part.kind}`), detail, path };
  }
  return {
    tile: DEBT_DISPLAYS[part.kind].tile,
    title: part.of === 'lent' ? t('lent') : t(`debts:sections.${part.kind}`),
    detail: dotted(
      debtSummary(debts, { kind: part.kind, incoming: part.of === 'lent' }, format),
      part.sums.some(({ unit }) => unit !== LIRA.id) && sumsText(part.sums, format, { decimals: 0 })
    ),
    path,
  };
}

interface WorthRowProps {
  part: WorthPart;
  /** The total of its side. */
  whole: number;
  currency: Currency;
}

export function WorthRow({ part, whole, currency }: WorthRowProps) {
  const format = useFormat();
  const { tile, title, detail, path } = useDisplayOf(part, whole);
  return (
    <Row
      leading={<Tile {...tile} />}
      title={title}
      subtitle={detail}
      value={format.money(toLira(part.amount), currency)}
      onPress={() => router.navigate(path)}
    />
  );
}
