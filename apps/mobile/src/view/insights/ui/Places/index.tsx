import type { Currency } from '@kesedar/core/money';
import { placesIn, type Valuation } from '@kesedar/core/portfolio';
import { PlaceRow, showPlace } from '~/entity/holding';
import { useTranslation } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { Topic } from '../Topic';

function listHoldingsAt(place: string) {
  showPlace(place);
  goBack();
}

export function Places({ valuation, currency }: { valuation: Valuation; currency: Currency }) {
  const { t } = useTranslation('insights');
  const places = placesIn(valuation);
  if (places.length < 2) return null;
  return (
    <Topic title={t('places')}>
      {places.map((total) => (
        <PlaceRow
          key={total.place}
          {...total}
          currency={currency}
          onPress={() => listHoldingsAt(total.place)}
        />
      ))}
    </Topic>
  );
}
