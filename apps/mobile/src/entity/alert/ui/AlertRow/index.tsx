import {
  awaitsIncreases,
  inTodaysShares,
  isMet,
  percentToLevel,
  readingOf,
  type PriceAlert,
} from '@kesedar/core/alert';
import { router } from 'expo-router';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { dotted, Row, Tile } from '~/shared/ui';
import { useAlertMarket } from '../../model/useAlertMarket';
import { useAlertWords } from '../../model/words';

const ICONS = {
  above: 'trending-up',
  below: 'trending-down',
  move: 'pulse',
  offer: 'pricetag-outline',
} as const;

/** `named` is for a list of several instruments' alerts. */
export function AlertRow({ alert: asSet, named }: { alert: PriceAlert; named?: boolean }) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const today = useToday();
  const market = useAlertMarket();
  const alert = inTodaysShares(asSet, market);
  const { id, kind, subject, level, rang } = alert;
  const words = useAlertWords(subject);
  const reading = readingOf(alert, market);
  const condition = t(`condition.${kind}`, { level: words.level(alert) });
  const basis = alert === asSet ? words.basis(alert) : t('restated', { level: words.level(asSet) });

  function standing() {
    if (rang) return t('rangAt', { time: format.moment(rang.at, today) });
    if (!reading) return t('noPrice');
    if (isMet(alert, reading) && awaitsIncreases(asSet, market)) return t('awaitsSplits');
    if (kind === 'move')
      return t('today', { move: format.percent(reading.percent ?? 0, { signed: true }) });
    const percent = percentToLevel(reading.price, level) ?? '0';
    return t('away', { percent: format.percent(percent.replace('-', '')) });
  }

  const price = (rang ?? reading)?.price;
  const text = named
    ? {
        title: words.name,
        subtitle: dotted(condition, basis),
        value: price && words.price(price),
        note: standing(),
      }
    : { title: condition, subtitle: dotted(basis, standing()), chevron: true };
  return (
    <Row
      {...text}
      leading={<Tile icon={rang ? 'checkmark' : ICONS[kind]} tone={rang ? 'muted' : 'gold'} />}
      onPress={() => router.navigate({ pathname: '/alert', params: { id } })}
    />
  );
}
