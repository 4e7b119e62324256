import type { Currency } from '@kesedar/core/money';
import { placeName, type PlaceTotal } from '@kesedar/core/portfolio';
import { useTranslation } from '~/shared/i18n';
import { Row, Tile } from '~/shared/ui';
import { toneOfFigure, useHoldingText } from '../../model/useHoldingText';

/** What is kept in one place, and its profit. */
export function PlaceRow({
  place,
  holdings,
  figures,
  currency,
  onPress,
}: PlaceTotal & { currency: Currency; onPress?: () => void }) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'places' });
  const text = useHoldingText();
  return (
    <Row
      leading={<Tile icon={place ? 'location-outline' : 'wallet-outline'} />}
      title={place ? placeName(place) : t('none')}
      subtitle={t('holdings', { count: holdings.length })}
      value={text.brief(figures[currency].value, currency)}
      note={text.profit(figures[currency], currency)}
      noteTone={toneOfFigure(figures[currency].unrealised)}
      onPress={onPress}
      chevron={onPress !== undefined}
    />
  );
}
