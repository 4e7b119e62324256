import Constants from 'expo-constants';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { Band, Drawing, Header, Notice, Screen, SectionTitle, Text, Wordmark } from '~/shared/ui';
import licences from '../../model/licences.json';

function Entries({ title, entries }: { title: string; entries: { term: string; text: string }[] }) {
  return (
    <>
      <Band />
      <SectionTitle title={title} />
      {entries.map(({ term, text }) => (
        <View key={term} className="gap-0.5 py-2">
          <Text weight="semibold">{term}</Text>
          <Text tone="muted">{text}</Text>
        </View>
      ))}
    </>
  );
}

export function AboutView() {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  return (
    <Screen header={<Header title={t('title')} />}>
      <View className="items-center gap-3 py-5">
        <Drawing />
        <Wordmark />
        <Text tone="muted">{t('version', { version: Constants.expoConfig?.version })}</Text>
      </View>
      <Notice icon="information-circle-outline" title={t('adviceTitle')} message={t('advice')} />
      <Entries title={t('privacyTitle')} entries={t('privacy', { returnObjects: true })} />
      <Entries title={t('sourcesTitle')} entries={t('sources', { returnObjects: true })} />
      <Entries
        title={t('licences')}
        entries={Object.entries(licences).map(([term, names]) => ({
          term,
          text: names.join(', '),
        }))}
      />
    </Screen>
  );
}
