import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale, type Tone } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ROW_CLASS = 'min-h-16 flex-row items-center gap-3 py-2';
// When both sides cannot fit, the figure drops to its own line rather than being cut.
const LINE_CLASS = 'flex-row flex-wrap items-baseline gap-x-2';
const SIDE_BY_SIDE = {
  titleLines: 3,
  title: 'min-w-[45%] flex-1',
  subtitle: 'min-w-[40%] flex-1',
  figure: 'ml-auto shrink text-right',
};
const CRAMPED = { ...SIDE_BY_SIDE, title: 'shrink grow', subtitle: 'min-w-[55%] flex-1' };
const STACKED: Partial<typeof SIDE_BY_SIDE> = {};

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
  const { cramped, stacked } = useTextScale();
  const layout = stacked ? STACKED : cramped ? CRAMPED : SIDE_BY_SIDE;
  const heading = (
    <Text
      size="row"
      weight="semibold"
      tone={tone}
      numberOfLines={layout.titleLines}
      className={layout.title}>
      {title}
    </Text>
  );
  const name = fullName !== undefined && (
    <Text size="caption" tone="muted" numberOfLines={1}>
      {fullName}
    </Text>
  );
  const details = Boolean(subtitle) && (
    <Text size="caption" tone="muted" className={layout.subtitle}>
      {subtitle}
    </Text>
  );
  const figure = Boolean(value) && (
    <Text figure size="row" weight="semibold" tone={valueTone} className={layout.figure}>
      {value}
    </Text>
  );
  const remark = Boolean(note) && (
    <Text figure size="caption" tone={noteTone} className={layout.figure}>
      {note}
    </Text>
  );
  const content = (
    <>
      {stacked && leading ? <View className="self-start pt-1">{leading}</View> : leading}
      {stacked ? (
        <View className="flex-1 gap-0.5 py-1">
          {heading}
          {name}
          {details}
          {figure}
          {remark}
        </View>
      ) : (
        <View className="flex-1 gap-0.5">
          <View className={LINE_CLASS}>
            {heading}
            {figure}
          </View>
          {name}
          {(details || remark) && (
            <View className={LINE_CLASS}>
              {details}
              {remark}
            </View>
          )}
        </View>
      )}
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
