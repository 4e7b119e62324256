import { GOLD_PRODUCTS, PAYMENT_METHODS, PRODUCT_KEYS, type ProductKey } from '@kesedar/core/offer';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '~/shared/lib';
import { useTextScale } from '~/shared/theme';
import { Chips, ErrorState, PillSwitch, Screen, Skeleton, TabHeader } from '~/shared/ui';
import { OfferRunner, useOfferBoard } from '../../api/useOfferBoard';
import { useMethodChoice, useProductChoice } from '../../model/useChoice';
import { useOfferWords } from '../../model/useOfferWords';
import { Ranking } from '../Ranking';

/** Coins are bought far more often than large bars, so they come before them. */
const CHIP_ORDER = partition(PRODUCT_KEYS, (key) => Number(GOLD_PRODUCTS[key].grams) <= 10).flat();

export function CompareView() {
  const { t, namesOf } = useOfferWords();
  const [productKey, setProductKey] = useProductChoice();
  const [method, setMethod] = useMethodChoice();
  const { data: board, error, refetch } = useOfferBoard();
  const isLive = useIsOnline() && !error;
  const { narrow } = useTextScale();

  // A weight picked below the sellers is shown from the top.
  const [picks, setPicks] = useState(0);
  function pickBelow(picked: ProductKey) {
    setProductKey(picked);
    setPicks(picks + 1);
  }

  const methodSwitch = (
    <PillSwitch
      label={t('payment')}
      options={PAYMENT_METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
      value={method}
      onChange={setMethod}
      look="quiet"
      width={narrow ? undefined : 144}
      className={narrow ? 'mb-2' : 'mr-2.5'}
    />
  );
  return (
    <Screen
      onRefresh={refetch}
      scrollKey={String(picks)}
      header={
        <TabHeader title={t('tabs.compare', { ns: 'common' })}>{!narrow && methodSwitch}</TabHeader>
      }>
      <View className="mb-3">
        {narrow && methodSwitch}
        <Chips
          layout="scroll"
          label={t('product')}
          options={CHIP_ORDER.map((value) => ({ value, label: namesOf(value).chip }))}
          value={productKey}
          onChange={setProductKey}
        />
      </View>
      <OfferRunner />
      {board ? (
        <Ranking {...{ board, productKey, method, isLive }} onPick={pickBelow} onRetry={refetch} />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton height={240} rows={4} />
      )}
    </Screen>
  );
}
