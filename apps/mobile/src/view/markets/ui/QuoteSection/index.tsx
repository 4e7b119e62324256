import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QUOTE_COLUMN, QuoteRow } from '../QuoteRow';
import { ColumnLabel, TableTitle } from '../TableHead';

interface QuoteSectionProps {
  title: string;
  ids: readonly string[];
  onMore?: () => void;
}

export function QuoteSection({ ids, ...head }: QuoteSectionProps) {
  const { t } = useTranslation('markets');
  return (
    <View className="-mb-3 mt-1">
      <View className="-mb-1 flex-row items-center">
        <TableTitle {...head} className="flex-1" />
        <ColumnLabel label={t('bid')} />
        <ColumnLabel label={t('ask')} className={QUOTE_COLUMN} />
      </View>
      {ids.map((id) => (
        <QuoteRow key={id} id={id} />
      ))}
    </View>
  );
}
