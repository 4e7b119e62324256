import { View } from 'react-native';
import { useTranslation } from '../../i18n';

/** Stands where content is on its way: a block of the given height, then rows. */
export function Skeleton({ height, rows = 0 }: { height?: number; rows?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {height !== undefined && <View className="rounded-2xl bg-surface" style={{ height }} />}
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3">
          <View className="h-11 w-11 rounded-xl bg-surface" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-surface" />
            <View className="h-2.5 w-2/5 rounded-full bg-surface" />
          </View>
          <View className="h-3.5 w-16 rounded-full bg-surface" />
        </View>
      ))}
    </View>
  );
}
