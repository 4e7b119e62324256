import { SYNC_LIMITS } from '@kesedar/core/sync';
import { isAxiosError } from 'axios';
import { router } from 'expo-router';
import { View } from 'react-native';
import {
  RecordCounts,
  retrySync,
  useOverruled,
  useQueue,
  useSyncRound,
  type Account,
} from '~/entity/account';
import { useFormat } from '~/shared/format';
import { describeFailure, useTranslation } from '~/shared/i18n';
import { useIsOnline, useToday } from '~/shared/lib';
import { dotted, IconButton, Notice, Row, Tile } from '~/shared/ui';

const TILES = {
  synced: { icon: 'cloud-done-outline', tone: 'gain' },
  syncing: { icon: 'cloud-outline', tone: 'info' },
  waiting: { icon: 'cloud-upload-outline', tone: 'gold' },
  offline: { icon: 'cloud-offline-outline', tone: 'muted' },
  failed: { icon: 'cloud-offline-outline', tone: 'gold' },
} as const;

export function SyncState({ account: { userId, syncedAt } }: { account: Account }) {
  const { t } = useTranslation(['account', 'common']);
  const format = useFormat();
  const today = useToday();
  const online = useIsOnline();
  const { isFetching, error } = useSyncRound(userId);
  const { counts = {}, waiting = 0, refused = 0, refusal } = useQueue() ?? {};
  const lost = useOverruled().data?.length ?? 0;
  const retry = { label: t('common:retry'), onPress: () => retrySync(userId) };

  function stateNow() {
    if (!online) return 'offline';
    if (isFetching) return 'syncing';
    if (error) return 'failed';
    return waiting > 0 ? 'waiting' : 'synced';
  }

  /** A server that is merely out of reach needs no banner: the next round will find it. */
  function problemNow() {
    if (refusal) {
      const message = t(`refusal.${refusal}`, { megabytes: SYNC_LIMITS.accountSize / 1e6 });
      return { title: t('refusal.records', { count: refused }), message };
    }
    if (!isAxiosError(error)) return error && { title: describeFailure(error) };
    return error.response && { title: t('refusal.call'), message: t('refusal.kept') };
  }

  const state = stateNow();
  const problem = problemNow();
  const facts = [
    waiting > 0 && t('waiting', { count: waiting }),
    syncedAt ? t('syncedAt', { time: format.moment(syncedAt, today) }) : t('neverSynced'),
  ];
  return (
    <>
      <Row
        leading={<Tile {...TILES[state]} />}
        title={t(`states.${state}`)}
        subtitle={dotted(...facts)}
        trailing={
          <View className="-mr-2.5">
            <IconButton
              icon="sync-outline"
              label={t('syncNow')}
              tone="muted"
              disabled={isFetching || !online}
              onPress={retry.onPress}
            />
          </View>
        }
      />
      {lost > 0 && (
        <Notice
          icon="git-compare-outline"
          title={t('alerts.overruled', { count: lost })}
          onPress={() => router.navigate('/overwritten')}
          className="my-1"
        />
      )}
      {problem && (
        <Notice
          icon="alert-circle-outline"
          tone="loss"
          {...problem}
          action={retry}
          className="my-1"
        />
      )}
      {waiting > 0 && (!online || error || refusal) && (
        <RecordCounts counts={counts} className="my-1" />
      )}
    </>
  );
}
