import clsx from 'clsx';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '~/shared/ui';

interface TableTitleProps {
  title: string;
  /** Makes the title a way to the whole section. */
  onMore?: () => void;
  className?: string;
}

export function TableTitle({ title, onMore, className }: TableTitleProps) {
  const Box = onMore ? Touchable : View;
  return (
    <Box
      className={clsx('min-h-11 flex-row items-center gap-0.5', className)}
      {...(onMore && { onPress: onMore })}>
      <Text confined role="heading" size="section" className="shrink">
        {title}
      </Text>
      {onMore && <Icon name="chevron-forward" size={16} tone="muted" />}
    </Box>
  );
}

export function ColumnLabel({ label, className }: { label: string; className?: string }) {
  return (
    <Text confined size="caption" tone="muted" className={clsx('text-right', className)}>
      {label}
    </Text>
  );
}
