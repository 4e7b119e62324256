import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

export { Text as Words } from 'react-native';

// NativeWind drops the tabular-nums class on phones.
export const TABULAR: TextStyle | undefined = { fontVariant: ['tabular-nums'] };

export interface WordsProps {
  role?: 'heading' | 'alert';
  'aria-hidden'?: boolean;
  'aria-label'?: string;
  allowFontScaling?: boolean;
  numberOfLines?: number;
  className?: string;
  style?: StyleProp<TextStyle>;
  children?: ReactNode;
}
