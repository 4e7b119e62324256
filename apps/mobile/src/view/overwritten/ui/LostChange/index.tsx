import { View } from 'react-native';
import { letGo, putBack, type Overruled } from '~/entity/account';
import { useTranslation } from '~/shared/i18n';
import {
  Button,
  confirmFirst,
  Fact,
  Panel,
  Row,
  showFailure,
  showToast,
  Text,
  Tile,
} from '~/shared/ui';
import { useChangeWords } from '../../model/useChangeWords';

export function LostChange({ entry, onAnswer }: { entry: Overruled; onAnswer: () => unknown }) {
  const { t } = useTranslation('account', { keyPrefix: 'overruled' });
  const { title, subtitle, summary, facts } = useChangeWords(entry.change);
  const deletes = !entry.change.after;

  async function restore() {
    const question = {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirm: t('deleteAgain'),
    };
    if (deletes && !(await confirmFirst(question))) return;
    await putBack(entry);
    showToast(t('done'));
  }

  return (
    <View className="pb-5">
      <Row
        leading={<Tile icon={deletes ? 'trash-outline' : 'create-outline'} tone="gold" />}
        title={title}
        subtitle={subtitle}
      />
      <Panel>
        <Text weight="medium" className="py-1">
          {summary}
        </Text>
        {facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </Panel>
      <View className="mt-3 flex-row flex-wrap gap-3">
        <Button
          variant="quiet"
          label={t('leave')}
          onPress={() => letGo([entry]).then(onAnswer, showFailure)}
          className="flex-1"
        />
        <Button
          variant={deletes ? 'danger' : 'outlined'}
          label={t(deletes ? 'deleteAgain' : 'putBack')}
          onPress={() => restore().then(onAnswer, showFailure)}
          className="flex-1"
        />
      </View>
    </View>
  );
}
