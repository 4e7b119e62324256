import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { RefObject } from 'react';
import { i18n } from '../i18n';
import { confirmFirst } from '../ui';
import { usePageGuard } from './usePageGuard';

const mayDiscard = () => confirmFirst(i18n.t('discard', { returnObjects: true }));

/** Asks before the back button or gesture throws away unsaved work. */
export function useDiscardGuard(unsaved: boolean, saving?: RefObject<boolean>) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (saving?.current || (await mayDiscard())) navigation.dispatch(data.action);
  });
  usePageGuard(() => unsaved && !saving?.current, mayDiscard);
}
