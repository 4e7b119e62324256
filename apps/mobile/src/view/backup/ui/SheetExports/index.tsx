import { toCsv } from '@kesedar/core/backup';
import { useTranslation } from 'react-i18next';
import { saveText } from '~/shared/files';
import { currentDay } from '~/shared/lib';
import { Row, showFailure, Tile } from '~/shared/ui';
import { useSheets } from '../../model/useSheets';

export function SheetExports() {
  const { t } = useTranslation('backup');
  return useSheets().map(({ name, icon, empty, rows }) => {
    const save = () =>
      saveText(
        `kesedar-${name}-${currentDay()}.csv`,
        toCsv([t(`headings.${name}`).split(';'), ...rows()]),
        'text/csv'
      ).catch(showFailure);
    return (
      <Row
        key={name}
        leading={<Tile icon={icon} />}
        title={t(`sheets.${name}`)}
        subtitle={t(empty ? 'nothingToExport' : 'opensInExcel')}
        {...(empty ? { tone: 'muted' } : { chevron: true, onPress: save })}
      />
    );
  });
}
