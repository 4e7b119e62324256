import { View } from 'react-native';
import { Chips, Icon, Panel, Text } from '~/shared/ui';
import type { PreviewQuestion } from '../../model/useQuestions';

export function QuestionPanel({ title, message, options, isOpen }: PreviewQuestion) {
  return (
    <Panel tone="gold" className="gap-2">
      <View className="flex-row items-center gap-3">
        <Icon name={isOpen ? 'help-circle-outline' : 'checkmark-circle-outline'} tone="gold" />
        <View className="flex-1">
          <Text weight="semibold" tone="gold">
            {title}
          </Text>
          <Text size="caption" tone="gold">
            {message}
          </Text>
        </View>
      </View>
      <Chips
        label={title}
        options={options.map(({ label }, value) => ({ label, value }))}
        value={options.findIndex(({ selected }) => selected)}
        onChange={(index) => options[index]?.onPress()}
      />
    </Panel>
  );
}
