import type { Currency } from '@kesedar/core/money';
import { placeName } from '@kesedar/core/portfolio';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceRow } from '~/entity/holding';
import { Chips } from '~/shared/ui';
import type { PlaceChoice } from '../../model/useHoldingList';

/** No place is stored with a space round it. */
const EVERYWHERE = ' ';

/** Absent until holdings are kept in more than one place. */
export function PlaceFilter({
  places,
  chosen,
  choose,
  currency,
}: PlaceChoice & { currency: Currency }) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'places' });
  if (places.length < 2) return null;
  // By name, so that a move in prices does not shuffle the chips under a finger.
  const options = sortBy(places, [
    ({ place }) => Number(!place),
    ({ place }) => placeName(place),
  ]).map(({ place }) => ({ value: place, label: place ? placeName(place) : t('none') }));
  return (
    <View className="mt-3">
      <Chips
        layout="scroll"
        label={t('filter')}
        options={[{ value: EVERYWHERE, label: t('all') }, ...options]}
        value={chosen?.place ?? EVERYWHERE}
        onChange={choose}
      />
      {chosen && <PlaceRow {...chosen} currency={currency} />}
    </View>
  );
}
