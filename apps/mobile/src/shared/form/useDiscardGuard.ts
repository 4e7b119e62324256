import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { i18n } from '../i18n';
import { confirmFirst } from '../ui';

/** Asks before the back button or gesture throws away unsaved work. */
export function useDiscardGuard(unsaved: boolean) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmFirst(i18n.t('discard', { returnObjects: true })))
      navigation.dispatch(data.action);
  });
}
