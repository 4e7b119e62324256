import { View, type TextProps, type ViewProps } from 'react-native';
import { Icon, Text, Touchable } from '~/shared/ui';

interface TableTitleProps {
  title: string;
  /** Makes the title a way to the whole section. */
  onMore?: () => void;
  className?: string;
  style?: ViewProps['style'];
}

export function TableTitle({ title, onMore, className, style }: TableTitleProps) {
  const Box = onMore ? Touchable : View;
  return (
    <View {...{ className, style }}>
      <Box className="min-h-11 flex-row items-center gap-0.5" {...(onMore && { onPress: onMore })}>
        <Text role="heading" size="section" className="shrink">
          {title}
        </Text>
        {onMore && <Icon name="chevron-forward" size={16} tone="muted" />}
      </Box>
    </View>
  );
}

export function ColumnLabel({ label, style }: { label: string; style?: TextProps['style'] }) {
  return (
    <Text size="caption" tone="muted" className="text-right" style={style}>
      {label}
    </Text>
  );
}
