import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

interface ChartNoteProps {
  message: string;
  height: number;
  onRetry?: () => unknown;
}

/** Holds a chart's place and says why there is no line. */
export function ChartNote({ message, height, onRetry }: ChartNoteProps) {
  const { t } = useTranslation();
  return (
    <View
      className="flex-row items-center gap-3 rounded-2xl border border-line px-4 py-2"
      style={{ minHeight: height }}>
      <Icon name={onRetry ? 'cloud-offline-outline' : 'analytics-outline'} tone="muted" />
      <Text tone="muted" className="flex-1">
        {message}
      </Text>
      {onRetry && <TextLink label={t('retry')} onPress={onRetry} className="max-w-[35%]" />}
    </View>
  );
}
