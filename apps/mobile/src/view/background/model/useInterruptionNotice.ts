import { useEffect } from 'react';
import { takeInterruption } from '~/shared/db';
import { i18n } from '~/shared/i18n';
import { showFailure, showToast } from '~/shared/ui';

export function useInterruptionNotice() {
  useEffect(() => {
    takeInterruption()
      .then((work) => work && showToast(i18n.t(`interrupted.${work}`), { icon: 'alert-circle' }))
      .catch(showFailure);
  }, []);
}
