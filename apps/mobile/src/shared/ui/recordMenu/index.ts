import { router } from 'expo-router';
import type { WritePlan } from '../../db';
import { goBack } from '../../lib';
import { confirmFirst, type MenuItem } from '../Prompts';
import { commitWithUndo } from '../Toast';

interface MenuWords {
  edit: string;
  remove: { title: string; message: string; confirm: string };
  removed: string;
}

/** Edit and Delete, for the screen of a record whose children are deleted with it. */
export const recordMenu = (editPath: string, removal: WritePlan, words: MenuWords): MenuItem[] => [
  { label: words.edit, icon: 'create-outline', onPress: () => router.navigate(editPath) },
  {
    label: words.remove.confirm,
    icon: 'trash-outline',
    tone: 'loss',
    async onPress() {
      if (!(await confirmFirst(words.remove))) return;
      goBack();
      await commitWithUndo(removal, words.removed);
    },
  },
];
