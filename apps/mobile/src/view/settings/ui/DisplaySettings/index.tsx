import { View } from 'react-native';
import { changeSettings, useSetting } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { TEXT_SIZES } from '~/shared/theme';
import {
  CurrencySwitch,
  Row,
  SectionTitle,
  showFailure,
  showMenu,
  Text,
  Tile,
  type IconName,
} from '~/shared/ui';

interface SettingChoiceProps {
  name: 'language' | 'theme' | 'textSize';
  icon: IconName;
  choices: [value: string | number, label: string][];
}

function SettingChoice({ name, icon, choices }: SettingChoiceProps) {
  const { t } = useTranslation('settings');
  const current = useSetting(name);
  const items = choices.map(([value, label]) => ({
    label,
    selected: value === current,
    onPress: () => changeSettings({ [name]: value }).catch(showFailure),
  }));
  return (
    <Row
      chevron
      leading={<Tile icon={icon} />}
      title={t(name)}
      subtitle={items.find(({ selected }) => selected)?.label}
      onPress={() => showMenu(t(name), items)}
    />
  );
}

export function DisplaySettings() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const named = (list: 'languages' | 'themes') => Object.entries(t(list, { returnObjects: true }));
  const nameOfSize = (size: number) =>
    size === 1 ? t('usualTextSize') : format.percent(100 * size);
  return (
    <>
      <SectionTitle title={t('display')} />
      <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 py-2">
        <Text size="row" weight="semibold">
          {t('currency')}
        </Text>
        <CurrencySwitch />
      </View>
      <SettingChoice name="language" icon="language-outline" choices={named('languages')} />
      <SettingChoice name="theme" icon="contrast-outline" choices={named('themes')} />
      <SettingChoice
        name="textSize"
        icon="text-outline"
        choices={TEXT_SIZES.map((size) => [size, nameOfSize(size)])}
      />
    </>
  );
}
