import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Band, SectionTitle, Skeleton, Text } from '~/shared/ui';

interface TopicProps {
  title: string;
  /** The finding in plain words. */
  summary?: string;
  footnote?: string;
  first?: boolean;
  loading?: boolean;
  children?: ReactNode;
}

export function Topic({ title, summary, footnote, first, loading, children }: TopicProps) {
  return (
    <View>
      {!first && <Band />}
      <SectionTitle title={title} />
      {summary !== undefined && (
        <Text tone="muted" className="mb-3">
          {summary}
        </Text>
      )}
      {loading ? <Skeleton height={150} /> : children}
      {footnote !== undefined && (
        <Text size="caption" tone="muted" className="mt-2">
          {footnote}
        </Text>
      )}
    </View>
  );
}
