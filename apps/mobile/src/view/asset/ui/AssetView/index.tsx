import { planAssetRemoval, type ValuedAsset } from '@kesedar/core/asset';
import { put } from '@kesedar/core/record';
import { router } from 'expo-router';
import { View } from 'react-native';
import { ASSET_ICONS, assetName, useRoutedAsset } from '~/entity/asset';
import { commit } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { toneOfChange } from '~/shared/theme';
import {
  Band,
  BigAmount,
  Button,
  Fact,
  Header,
  MissingScreen,
  Panel,
  recordMenu,
  Row,
  Rule,
  Screen,
  SectionTitle,
  showFailure,
  Text,
  Tile,
  Toggle,
} from '~/shared/ui';

function PensionParts({ valued: { asset, latest, stateShare } }: { valued: ValuedAsset }) {
  const { t } = useTranslation('worth');
  const format = useFormat();
  return (
    <Panel className="mt-2">
      <Fact label={t('estimate.savings')} value={format.kurus(latest?.value ?? 0)} />
      <Fact label={t('estimate.stateShare')} value={format.kurus(stateShare)} />
      <Rule />
      <Row
        title={t('asset.countStateShare')}
        subtitle={t('asset.stateShareHint')}
        trailing={
          <Toggle
            label={t('asset.countStateShare')}
            value={asset.countsStateShare ?? false}
            onChange={(countsStateShare) =>
              commit([put('Asset', { ...asset, countsStateShare })]).catch(showFailure)
            }
          />
        }
      />
    </Panel>
  );
}

export function AssetView() {
  const { t } = useTranslation('worth');
  const format = useFormat();
  const valued = useRoutedAsset();
  if (!valued) return <MissingScreen />;

  const { asset, estimates, latest, value, stateShare } = valued;
  const open = (path: string) => () => router.navigate(`/asset/${asset.id}/${path}`);
  const menu = recordMenu(
    `/asset/${asset.id}/edit`,
    planAssetRemoval(valued),
    t('asset', { returnObjects: true })
  );
  return (
    <Screen
      header={<Header title={assetName(asset)} menu={menu} />}
      footer={<Button label={t('estimate.add')} onPress={open('estimate')} className="flex-1" />}>
      <View accessible className="py-2">
        <Text tone="muted">
          {latest ? t('estimate.of', { day: format.day(latest.date) }) : t('estimate.none')}
        </Text>
        <BigAmount value={format.kurus(value)} />
        <Text size="caption" tone="muted">
          {t('estimate.hint')}
        </Text>
      </View>
      {stateShare > 0 && <PensionParts valued={valued} />}
      <Band />
      <SectionTitle title={t('estimate.history')} />
      {estimates.map(({ id, date, value }, index) => {
        const change = value - (estimates[index + 1]?.value ?? value);
        return (
          <Row
            key={id}
            leading={<Tile icon={ASSET_ICONS[asset.kind]} />}
            title={format.day(date)}
            value={format.kurus(value)}
            note={change !== 0 && format.kurus(change, { decimals: 0, signed: true })}
            noteTone={toneOfChange(change)}
            onPress={open(`estimate?estimateId=${id}`)}
          />
        );
      })}
    </Screen>
  );
}
