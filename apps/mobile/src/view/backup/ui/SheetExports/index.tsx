import { hasRowsFor, toCsv, type SheetName } from '@kesedar/core/export';
import { useBook } from '~/shared/db';
import { saveText } from '~/shared/files';
import { useTranslation } from '~/shared/i18n';
import { currentDay } from '~/shared/lib';
import { Row, showFailure, Tile, type IconName } from '~/shared/ui';
import { useSheets } from '../../model/useSheets';

const ICONS: Record<SheetName, IconName> = {
  transactions: 'swap-vertical-outline',
  spending: 'card-outline',
  statements: 'document-text-outline',
  payments: 'cash-outline',
  schedules: 'calendar-outline',
  overdrafts: 'wallet-outline',
  people: 'people-outline',
  assets: 'home-outline',
  regulars: 'repeat-outline',
};

/** The sheets that have something in them. */
export function SheetExports() {
  const { t } = useTranslation('backup');
  const book = useBook();
  const sheetOf = useSheets();
  const names = (Object.keys(ICONS) as SheetName[]).filter((name) => hasRowsFor(book, name));
  if (names.length === 0)
    return <Row leading={<Tile icon="grid-outline" />} title={t('nothingToExport')} tone="muted" />;

  const save = (name: SheetName) =>
    saveText(`kesedar-${name}-${currentDay()}.csv`, toCsv(sheetOf(name)), 'text/csv').catch(
      showFailure
    );
  return names.map((name) => (
    <Row
      key={name}
      leading={<Tile icon={ICONS[name]} />}
      title={t(`sheets.${name}`)}
      subtitle={t('opensInExcel')}
      chevron
      onPress={() => save(name)}
    />
  ));
}
