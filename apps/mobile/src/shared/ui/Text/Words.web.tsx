import clsx from 'clsx';
import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import type { WordsProps } from './Words';

export const TABULAR = undefined;

/** A plain element, which takes a fraction of the time that react-native-web's Text does. */
export function Words({
  role,
  allowFontScaling: _,
  numberOfLines: lines,
  className,
  style,
  ...props
}: WordsProps) {
  const { lineHeight, ...others } = StyleSheet.flatten(style) ?? {};
  const isClamped = lines !== undefined && lines > 1;
  const Tag = role === 'heading' ? 'h1' : 'span';
  return (
    <Tag
      role={role}
      className={clsx(
        'words',
        lines === 1 && 'max-w-full truncate',
        isClamped && 'clamped',
        className
      )}
      style={
        {
          ...others,
          lineHeight: lineHeight && `${lineHeight}px`,
          WebkitLineClamp: isClamped ? lines : undefined,
        } as CSSProperties
      }
      {...props}
    />
  );
}
