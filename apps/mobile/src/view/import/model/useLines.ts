import { fingerprintTexts, type DocumentRow, type Line } from '@kesedar/core/import';
import { useQuery } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useMemo } from 'react';
import type { Draft } from './draft';

/** The draft's rows with their fingerprints, once those are hashed. */
export function useLines<Row extends DocumentRow>({ lines }: Draft, cardId?: string) {
  const texts = fingerprintTexts(
    lines.map(({ asRead }) => asRead),
    cardId
  );
  const { data: fingerprints } = useQuery({
    queryKey: ['fingerprints', texts],
    queryFn: () =>
      Promise.all(texts.map((text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text))),
    staleTime: 'static',
    gcTime: 0,
    throwOnError: true,
  });
  return useMemo(
    () =>
      fingerprints?.map((fingerprint, index) => ({ ...lines[index], fingerprint }) as Line<Row>),
    [fingerprints, lines]
  );
}
