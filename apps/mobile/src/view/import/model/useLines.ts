import { fingerprintTexts, type DocumentRow, type Line } from '@kesedar/core/import';
import { useQuery } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useMemo } from 'react';
import type { Draft } from './draft';

const sha256 = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

/** The draft's rows with their fingerprints, once those are hashed. */
export function useLines<Row extends DocumentRow>({ batchId, lines }: Draft, cardId?: string) {
  const { data: fingerprints } = useQuery({
    // Rows are only ever added, and each keeps the fingerprint of its reading.
    queryKey: ['fingerprints', batchId, cardId, lines.length],
    queryFn() {
      const rows = lines.map(({ asRead }) => asRead);
      return Promise.all(fingerprintTexts(rows, cardId).map(sha256));
    },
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
