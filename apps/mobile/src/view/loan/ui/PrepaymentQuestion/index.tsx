import { View } from 'react-native';
import { i18n } from '~/shared/i18n';
import { ask, Button, Text } from '~/shared/ui';

/** For a closing amount far too small, or an instalment far too large. */
export const askIfPrepayment = (
  reason: 'short' | 'extra',
  words: { amount: string; total: string }
) =>
  ask<'prepay' | 'keep'>(i18n.t(`loans:${reason}.title`), (answer) => (
    <View className="gap-3">
      <Text size="row" tone="muted" className="mb-2">
        {i18n.t(`loans:${reason}.message`, words)}
      </Text>
      <Button label={i18n.t('loans:prepay.title')} onPress={() => answer('prepay')} />
      <Button
        variant="quiet"
        label={i18n.t(`loans:${reason}.keep`)}
        onPress={() => answer('keep')}
      />
    </View>
  ));
