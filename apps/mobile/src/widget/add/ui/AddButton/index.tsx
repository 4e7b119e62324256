import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { Icon, Touchable } from '~/shared/ui';
import { offer } from '../../model/offer';
import { AddMenu } from '../AddMenu';

/** For a Screen's `floating`. It reads no record until it is tapped. */
export function AddButton() {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('add')}
      feedback="shrink"
      onPress={() => offer(t('add'), (choose) => <AddMenu choose={choose} />)}
      className="h-14 w-14 items-center justify-center rounded-full bg-action">
      <Icon name="add" size={30} tone="on-action" />
    </Touchable>
  );
}

/** Ends a list, so that its last row scrolls clear of the button. */
export const RoomForAddButton = () => <View className="h-14" />;
