import { useTranslation } from 'react-i18next';
import { changeSettings, useSetting } from '~/shared/db';
import {
  CurrencySwitch,
  Row,
  SectionTitle,
  showFailure,
  showMenu,
  Tile,
  type IconName,
} from '~/shared/ui';

function SettingChoice({ name, icon }: { name: 'language' | 'theme'; icon: IconName }) {
  const { t } = useTranslation('settings');
  const current = useSetting(name);
  const labels: Record<string, string> = t(`${name}s`, { returnObjects: true });
  const items = Object.entries(labels).map(([value, label]) => ({
    label,
    selected: value === current,
    onPress: () => changeSettings({ [name]: value }).catch(showFailure),
  }));
  return (
    <Row
      chevron
      leading={<Tile icon={icon} />}
      title={t(name)}
      subtitle={labels[current]}
      onPress={() => showMenu(t(name), items)}
    />
  );
}

export function DisplaySettings() {
  const { t } = useTranslation('settings');
  return (
    <>
      <SectionTitle title={t('display')} />
      <Row title={t('currency')} trailing={<CurrencySwitch />} />
      <SettingChoice name="language" icon="language-outline" />
      <SettingChoice name="theme" icon="contrast-outline" />
    </>
  );
}
