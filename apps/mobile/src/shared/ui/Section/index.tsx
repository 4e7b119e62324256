import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

interface SectionTitleProps {
  title: string;
  /** Small, right after the title. */
  remark?: string;
  aside?: ReactNode;
}

/** A list's title, with its total, count or link on the right. */
export function SectionTitle({ title, remark, aside }: SectionTitleProps) {
  return (
    <View className="mt-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
        <Text role="heading" size="section" className="shrink">
          {title}
        </Text>
        {remark !== undefined && (
          <Text figure size="caption" tone="muted">
            {remark}
          </Text>
        )}
      </View>
      {typeof aside === 'string' || typeof aside === 'number' ? (
        <Text figure tone="muted">
          {aside}
        </Text>
      ) : (
        aside
      )}
    </View>
  );
}

/** The soft stripe between a screen's parts. It runs through the gutters. */
export function Band() {
  return <View className="-mx-6 mt-4 h-2 bg-surface" />;
}

export function Rule() {
  return <View className="my-2 h-px bg-line" />;
}
