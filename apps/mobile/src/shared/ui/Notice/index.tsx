import { View } from 'react-native';
import { useTextScale, type Tint } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Panel } from '../Panel';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tint;
  /** A link under the text. With `onPress` the whole banner is the button instead. */
  action?: { label: string; onPress: () => unknown };
  onPress?: () => unknown;
  className?: string;
}

export function Notice({
  icon,
  title,
  message,
  tone = 'gold',
  action,
  onPress,
  className,
}: NoticeProps) {
  // The largest text needs the icon's room.
  const { stacked } = useTextScale();
  return (
    <Panel tone={tone} onPress={onPress} className={className}>
      <View className="flex-row items-center gap-3">
        {!stacked && <Icon name={icon} tone={tone} />}
        <View className="flex-1">
          <Text
            size={onPress ? 'row' : 'body'}
            weight={message ? 'semibold' : 'medium'}
            tone={tone}>
            {title}
          </Text>
          {message !== undefined && (
            <Text size="caption" tone={tone}>
              {message}
            </Text>
          )}
          {action && <TextLink {...action} chevron tone={tone} className="-mb-2.5 -mt-1" />}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} tone={tone} />}
      </View>
    </Panel>
  );
}
