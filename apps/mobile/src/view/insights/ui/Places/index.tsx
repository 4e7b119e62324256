import type { Currency } from '@kesedar/core/money';
import { placesIn, type Valuation } from '@kesedar/core/portfolio';
import { useTranslation } from 'react-i18next';
import { PlaceRow } from '~/entity/holding';
import { Topic } from '../Topic';

export function Places({ valuation, currency }: { valuation: Valuation; currency: Currency }) {
  const { t } = useTranslation('insights');
  const places = placesIn(valuation);
  if (places.length < 2) return null;
  return (
    <Topic title={t('places')}>
      {places.map((total) => (
        <PlaceRow key={total.place} {...total} currency={currency} />
      ))}
    </Topic>
  );
}
