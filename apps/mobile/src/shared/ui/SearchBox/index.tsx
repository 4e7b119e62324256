import { TextInput, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { usePalette } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useInputType } from '../Text';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: SearchBoxProps) {
  const { t } = useTranslation();
  const type = useInputType('row');
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 rounded-xl bg-surface pl-4 pr-1">
      <Icon name="search-outline" size={20} tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={60}
        {...type}
        className="min-w-0 flex-1 self-stretch font-400 text-ink web:outline-none"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('clear')}
          tone="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
