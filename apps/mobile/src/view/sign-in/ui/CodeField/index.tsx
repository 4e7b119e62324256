import { SIGN_IN_CODE_LENGTH } from '@kesedar/core/sync';
import clsx from 'clsx';
import { range } from 'es-toolkit';
import { TextInput, View } from 'react-native';
import { FieldFrame, useField, type FieldProps } from '~/shared/form';
import { Text } from '~/shared/ui';

interface CodeFieldProps extends FieldProps {
  onEdit: (code: string) => void;
}

/** One input lies unseen over the boxes, so that pasting and the keyboard's suggestion work. */
export function CodeField({ name, label, onEdit }: CodeFieldProps) {
  const { value, error, attach, change } = useField(name, onEdit);

  function edit(text: string) {
    const digits = text.replace(/\D/g, '');
    // Typing on after a full, wrong code starts a new one.
    const startsOver = value.length === SIGN_IN_CODE_LENGTH && digits.startsWith(value);
    change(digits.slice(startsOver ? value.length : 0).slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <FieldFrame label={label} error={error}>
      <View className="flex-row gap-2">
        {range(SIGN_IN_CODE_LENGTH).map((place) => (
          <View
            key={place}
            aria-hidden
            className={clsx(
              'h-[60px] flex-1 items-center justify-center rounded-xl',
              place === value.length ? 'border-2' : 'border',
              error ? 'border-loss' : place === value.length ? 'border-ink' : 'border-outline'
            )}>
            <Text figure size="title">
              {value[place]}
            </Text>
          </View>
        ))}
        <TextInput
          ref={attach}
          aria-label={label}
          value={value}
          onChangeText={edit}
          autoFocus
          caretHidden
          selection={{ start: value.length, end: value.length }}
          inputMode="numeric"
          autoComplete="one-time-code"
          // iOS passes no touch to a view that is wholly see-through.
          className="absolute h-full w-full text-[16px] text-transparent opacity-[0.02] web:outline-none"
        />
      </View>
    </FieldFrame>
  );
}
