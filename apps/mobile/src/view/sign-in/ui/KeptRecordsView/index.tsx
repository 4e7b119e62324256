import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  discardKeptRecords,
  readKeptRecords,
  RecordCounts,
  uploadKeptRecords,
  useAccount,
  useQueue,
} from '~/entity/account';
import { useTranslation } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import { Button, confirmFirst, MissingScreen, Row, showFailure, Tile } from '~/shared/ui';
import { Question } from '../Question';

export function KeptRecordsView() {
  const { t } = useTranslation(['account', 'common']);
  const account = useAccount();
  const unsent = useQueue()?.waiting ?? 0;
  // The answer changes both of these while the screen is still sliding away.
  const [asked] = useState(account?.syncs === false && account.email);
  const { data: kept } = useQuery({
    queryKey: ['kept-records'],
    queryFn: readKeptRecords,
    staleTime: 'static',
    gcTime: 0,
  });
  const answered = asked && account?.syncs;
  useEffect(() => {
    if (answered) goBack();
  }, [answered]);
  if (!asked) return <MissingScreen />;
  if (!kept) return null;

  const ifLeft = unsent > 0 ? t('removal.unsent', { count: unsent }) : t('kept.discardMessage');
  const message = kept.onlyCopy ? t('kept.onlyCopy') : ifLeft;
  async function discard() {
    const question = { title: t('kept.discardTitle'), message, confirm: t('common:delete') };
    if (await confirmFirst(question)) await discardKeptRecords().catch(showFailure);
  }

  return (
    <Question
      title={t('kept.title')}
      explanation={t(kept.onlyCopy ? 'kept.explanationOnlyCopy' : 'kept.explanation')}
      footer={
        <View className="flex-1 gap-3">
          <Button label={t('kept.upload')} onPress={() => uploadKeptRecords().catch(showFailure)} />
          <Button variant="danger" label={t('kept.discard')} onPress={discard} />
        </View>
      }>
      <Row leading={<Tile icon="time-outline" />} title={t('kept.from')} subtitle={kept.from} />
      <Row
        leading={<Tile icon="person-outline" tone="gain" />}
        title={t('kept.to')}
        subtitle={asked}
      />
      <RecordCounts counts={kept.counts} className="mt-3" />
    </Question>
  );
}
