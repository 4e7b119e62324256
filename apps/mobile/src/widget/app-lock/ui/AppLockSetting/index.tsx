import { useQuery } from '@tanstack/react-query';
import { changeSettings, useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { Row, showFailure, Tile, Toggle } from '~/shared/ui';
import { canCheckOwner, checkOwner } from '../../api/owner';

async function setLock(appLock: boolean) {
  if (await checkOwner()) await changeSettings({ appLock });
}

export function AppLockSetting() {
  const { t } = useTranslation('settings', { keyPrefix: 'lock' });
  const enabled = useSetting('appLock');
  const { data: possible } = useQuery({ queryKey: ['can-check-owner'], queryFn: canCheckOwner });
  return (
    <Row
      leading={<Tile icon="finger-print-outline" />}
      title={t('title')}
      subtitle={t(possible === false ? 'unavailable' : 'hint')}
      trailing={
        (possible || enabled) && (
          <Toggle
            label={t('title')}
            value={enabled}
            onChange={(on) => setLock(on).catch(showFailure)}
          />
        )
      }
    />
  );
}
