import { planBatchCleanup } from '@kesedar/core/import';
import { useEffect } from 'react';
import { commit, loadDevice } from '~/shared/db';
import { discardAllPicked } from '~/shared/files';
import { showFailure } from '~/shared/ui';

async function cleanUp() {
  discardAllPicked();
  if (planBatchCleanup((await loadDevice()).book).length > 0) await commit(planBatchCleanup);
}

/** Removes, at launch, whatever still holds a copy of a document or of its rows. */
export function useImportCleanup() {
  useEffect(() => void cleanUp().catch(showFailure), []);
}
