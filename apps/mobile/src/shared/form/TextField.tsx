import { groupDigits, readTypedNumber } from '@kesedar/core/form';
import clsx from 'clsx';
import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useLanguage } from '../i18n';
import { usePalette } from '../theme';
import { MAX_TEXT_SCALE, Text } from '../ui';
import { fieldBoxClass, FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './useField';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'value' | 'onChangeText'> {
  /** Shown at the right, inside the box: "TRY", "g". */
  unit?: string;
  /** For the form's main amount. */
  large?: boolean;
  onEdit?: (value: string) => void;
  /** Between the form's value and the text on screen, where they differ. */
  mask?: { show: (value: string) => string; read: (shown: string, edited: string) => string };
}

export function TextField({
  name,
  label,
  hint,
  className,
  unit,
  large,
  onEdit,
  mask,
  ...input
}: TextFieldProps) {
  const { value, error, attach, leave, change } = useField(name, onEdit);
  const [focused, setFocused] = useState(false);
  const shown = mask ? mask.show(value) : value;
  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <View className={fieldBoxClass(error, focused)}>
        <TextInput
          ref={attach}
          aria-label={label}
          value={shown}
          onChangeText={(edited) => change(mask ? mask.read(shown, edited) : edited)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            leave();
          }}
          placeholderTextColor={usePalette().muted}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          // Bare sizes: a line height would push the text off centre on iOS.
          className={clsx(
            'min-w-0 flex-1 self-stretch p-0 text-ink web:outline-none',
            large ? 'min-h-[62px] font-600 text-[24px]' : 'font-400 text-[16px]'
          )}
          {...input}
        />
        {unit !== undefined && <Text tone="muted">{unit}</Text>}
      </View>
    </FieldFrame>
  );
}

/** Groups digits while typing and takes either decimal mark. The form holds "1234.5". */
export function NumberField({ whole, ...props }: TextFieldProps & { whole?: boolean }) {
  const language = useLanguage();
  return (
    <TextField
      inputMode={whole ? 'numeric' : 'decimal'}
      autoComplete="off"
      maxLength={32}
      mask={{
        show: (value) => groupDigits(value, language),
        read: (shown, edited) => readTypedNumber(shown, edited, language),
      }}
      {...props}
    />
  );
}
