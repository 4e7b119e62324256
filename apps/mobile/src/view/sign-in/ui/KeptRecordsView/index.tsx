import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  countRecords,
  discardKeptRecords,
  RecordCounts,
  uploadKeptRecords,
  useAccount,
  useQueue,
} from '~/entity/account';
import { useBook, useSetting } from '~/shared/db';
import { goBack } from '~/shared/lib';
import { Button, confirmFirst, MissingScreen, Row, showFailure, Tile } from '~/shared/ui';
import { Question } from '../Question';

export function KeptRecordsView() {
  const { t } = useTranslation(['account', 'common']);
  const account = useAccount();
  const owner = useSetting('sync');
  const book = useBook();
  const unsent = useQueue()?.waiting ?? 0;
  // The answer changes all of these while the screen is still sliding away.
  const [kept] = useState(
    () =>
      account?.syncs === false && {
        from: owner?.email,
        to: account.email,
        counts: countRecords(book),
      }
  );
  const answered = kept && account?.syncs;
  useEffect(() => {
    if (answered) goBack();
  }, [answered]);
  if (!kept) return <MissingScreen />;

  async function discard() {
    const message = unsent > 0 ? t('removal.unsent', { count: unsent }) : t('kept.discardMessage');
    const question = { title: t('kept.discardTitle'), message, confirm: t('common:delete') };
    if (await confirmFirst(question)) await discardKeptRecords().catch(showFailure);
  }

  return (
    <Question
      title={t('kept.title')}
      explanation={t('kept.explanation')}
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
        subtitle={kept.to}
      />
      <RecordCounts counts={kept.counts} className="mt-3" />
    </Question>
  );
}
