import clsx from 'clsx';
import { useState, type RefCallback } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../theme';
import { MAX_TEXT_SCALE, Text } from '../ui';
import { fieldBoxClass, FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './useField';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'value' | 'onChangeText'> {
  /** Shown at the right, inside the box: "TRY", "g". */
  unit?: string;
  /** For the form's main amount. */
  large?: boolean;
  onEdit?: (value: string) => void;
  onFocusChange?: (focused: boolean) => void;
}

interface InputBoxProps extends Omit<TextFieldProps, 'name' | 'onEdit'> {
  value: string;
  error: { message?: string } | undefined;
  attach: RefCallback<TextInput>;
  onChangeText: (text: string) => void;
  onLeave: () => void;
}

export function InputBox({
  label,
  hint,
  className,
  unit,
  large,
  error,
  attach,
  onLeave,
  onFocusChange,
  ...input
}: InputBoxProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <View className={fieldBoxClass(error, focused)}>
        <TextInput
          ref={attach}
          aria-label={label}
          onFocus={() => {
            setFocused(true);
            onFocusChange?.(true);
          }}
          onBlur={() => {
            setFocused(false);
            onFocusChange?.(false);
            onLeave();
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

export function TextField({ name, onEdit, ...props }: TextFieldProps) {
  const { change, leave, ...field } = useField(name, onEdit);
  return <InputBox {...props} {...field} onChangeText={change} onLeave={leave} />;
}
