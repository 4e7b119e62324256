import type { ReactNode } from 'react';

export interface TouchableProps {
  feedback?: 'shrink' | 'dim';
  onPress?: () => unknown;
  disabled?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  accessibilityHint?: string;
  'aria-busy'?: boolean;
  'aria-checked'?: boolean;
  'aria-label'?: string;
  'aria-selected'?: boolean;
  'aria-valuetext'?: string;
  className?: string;
  children?: ReactNode;
}
