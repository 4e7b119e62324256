import { PAYMENT_METHODS, PRODUCT_KEYS } from '@kesedar/core/offer';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** A choice that the address can make, as a rung alert's does. It outlasts a change of tab. */
function useAddressedChoice<Value extends string>(
  name: string,
  values: readonly [Value, ...Value[]]
) {
  const param = useLocalSearchParams()[name];
  const named = values.find((value) => value === param);
  const [kept, keep] = useState(values[0]);
  if (named && named !== kept) keep(named);
  return [named ?? kept, (value: Value) => router.setParams({ [name]: value })] as const;
}

export const useProductChoice = () => useAddressedChoice('product', PRODUCT_KEYS);
export const useMethodChoice = () => useAddressedChoice('method', PAYMENT_METHODS);
