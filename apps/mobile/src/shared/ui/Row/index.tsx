import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ROW_CLASS = 'min-h-16 flex-row items-center gap-3 py-2';
// When both sides cannot fit, the figure drops to its own line rather than being cut.
const LINE_CLASS = 'flex-row flex-wrap items-baseline gap-x-2';

interface RowProps {
  leading?: ReactNode;
  title: string;
  /** A long name under the title, cut to one line. */
  fullName?: string;
  subtitle?: ReactNode;
  /** The figure opposite the title, and the small one under it. */
  value?: ReactNode;
  note?: ReactNode;
  tone?: Tone;
  valueTone?: Tone;
  noteTone?: Tone;
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => unknown;
}

export function Row({
  leading,
  title,
  fullName,
  subtitle,
  value,
  note,
  tone,
  valueTone = tone,
  noteTone = 'muted',
  trailing,
  chevron,
  onPress,
}: RowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className={LINE_CLASS}>
          <Text
            size="row"
            weight="semibold"
            tone={tone}
            numberOfLines={3}
            className="min-w-[45%] flex-1">
            {title}
          </Text>
          {Boolean(value) && (
            <Text
              figure
              size="row"
              weight="semibold"
              tone={valueTone}
              className="ml-auto shrink text-right">
              {value}
            </Text>
          )}
        </View>
        {fullName !== undefined && (
          <Text size="caption" tone="muted" numberOfLines={1}>
            {fullName}
          </Text>
        )}
        {Boolean(subtitle || note) && (
          <View className={LINE_CLASS}>
            <Text size="caption" tone="muted" className="min-w-[40%] flex-1">
              {subtitle}
            </Text>
            {Boolean(note) && (
              <Text figure size="caption" tone={noteTone} className="ml-auto shrink text-right">
                {note}
              </Text>
            )}
          </View>
        )}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  return onPress ? (
    <Touchable className={ROW_CLASS} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASS}>{content}</View>
  );
}
