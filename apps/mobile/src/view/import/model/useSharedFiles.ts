import { useLocalSearchParams } from 'expo-router';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync } from 'expo-sharing';
import { useEffect, useEffectEvent } from 'react';
import { showFailure } from '~/shared/ui';
import type { PickedFile } from '../api/pickers';

const readSharedFiles = async () =>
  (await getResolvedSharedPayloadsAsync()).flatMap((shared): PickedFile | [] =>
    shared.contentUri
      ? {
          uri: shared.contentUri,
          name: shared.originalName ?? '',
          size: shared.contentSize ?? undefined,
          mimeType: shared.contentMimeType ?? undefined,
        }
      : []
  );

/** Hands over what another app shared, and removes the copies when the screen is left. */
export function useSharedFiles(onShared: (files: PickedFile[]) => void) {
  const { shared } = useLocalSearchParams<{ shared?: string }>();
  const hasShare = shared !== undefined && process.env.EXPO_OS !== 'web';
  const receive = useEffectEvent(() => readSharedFiles().then(onShared).catch(showFailure));

  useEffect(() => void (hasShare && receive()), [hasShare, shared]);
  useEffect(() => (hasShare ? clearSharedPayloads : undefined), [hasShare]);
}
