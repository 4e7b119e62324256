import { readFieldMessage } from '@kesedar/core/form';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { useTextScale, WHOLE_LINE } from '../theme';
import { Text } from '../ui';

export interface FieldProps {
  /** The value's name in the surrounding form. */
  name: string;
  label: string;
  hint?: string;
  className?: string;
}

export const fieldBoxClass = (error: unknown, focused = false) =>
  clsx(
    'min-h-[52px] flex-row items-center gap-2 rounded-xl border px-4',
    error ? 'border-loss' : focused ? 'border-ink' : 'border-outline'
  );

function FieldError({ message }: { message: string }) {
  const { t } = useTranslation();
  const { key, values } = readFieldMessage(message);
  return (
    <Text role="alert" size="caption" tone="loss">
      {t(key.includes(':') ? key : `errors.${key}`, {
        ...values,
        defaultValue: t('errors.invalid'),
      })}
    </Text>
  );
}

interface FieldFrameProps extends Omit<FieldProps, 'name'> {
  error?: { message?: string };
  children: ReactNode;
}

/** The label above a control, and under it the error or else the hint. */
export function FieldFrame({ label, hint, error, className, children }: FieldFrameProps) {
  const { cramped } = useTextScale();
  return (
    <View className={clsx('gap-1.5', className)} style={cramped && WHOLE_LINE}>
      <Text weight="medium">{label}</Text>
      {children}
      {error && <FieldError message={error.message ?? 'invalid'} />}
      {!error && hint !== undefined && (
        <Text size="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
