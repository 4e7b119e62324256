import clsx from 'clsx';
import { useState, type RefCallback } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useFormat } from '../format';
import { usePalette } from '../theme';
import { Text, useInputType } from '../ui';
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
  const format = useFormat();
  const type = useInputType(large ? 'title' : 'row');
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
          {...type}
          className={clsx(
            'min-w-0 flex-1 self-stretch p-0 text-ink web:outline-none',
            large ? 'min-h-[62px] font-600' : 'font-400'
          )}
          {...input}
        />
        {unit !== undefined && <Text tone="muted">{format.unitName(unit)}</Text>}
      </View>
    </FieldFrame>
  );
}

export function TextField({ name, onEdit, ...props }: TextFieldProps) {
  const { change, leave, ...field } = useField(name, onEdit);
  return <InputBox {...props} {...field} onChangeText={change} onLeave={leave} />;
}
