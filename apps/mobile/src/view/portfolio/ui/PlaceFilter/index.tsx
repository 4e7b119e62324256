import type { Currency } from '@kesedar/core/money';
import { placeName } from '@kesedar/core/portfolio';
import { sortBy } from 'es-toolkit';
import { View } from 'react-native';
import { PlaceRow, showPlace } from '~/entity/holding';
import { useTranslation } from '~/shared/i18n';
import { Chips } from '~/shared/ui';
import type { PlaceChoice } from '../../model/useHoldingList';

/** No place is stored with a space round it. */
const EVERYWHERE = ' ';

/** Absent until a place is picked in Insights. */
export function PlaceFilter({ places, chosen, currency }: PlaceChoice & { currency: Currency }) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'places' });
  if (!chosen) return null;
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
        value={chosen.place}
        onChange={showPlace}
      />
      <PlaceRow {...chosen} currency={currency} />
    </View>
  );
}
