import type { ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../../i18n';
import type { Tint } from '../../theme';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Tile } from '../Tile';

interface Prompt {
  id: number;
  title: string;
  content: ReactNode;
  visible: boolean;
  close: () => void;
}

const usePrompts = create<{ prompts: Prompt[] }>(() => ({ prompts: [] }));
const update = (change: (prompts: Prompt[]) => Prompt[]) =>
  usePrompts.setState(({ prompts }) => ({ prompts: change(prompts) }));

let lastId = 0;

/** Opens a sheet and gives what was answered in it, or `undefined` when it was dismissed. */
export function ask<Answer>(title: string, render: (answer: (value: Answer) => void) => ReactNode) {
  return new Promise<Answer | undefined>((resolve) => {
    // A double tap must not stack two.
    if (usePrompts.getState().prompts.some((open) => open.visible && open.title === title))
      return resolve(undefined);
    const id = (lastId += 1);
    const answer = (value?: Answer) => {
      update((prompts) =>
        prompts.map((prompt) => (prompt.id === id ? { ...prompt, visible: false } : prompt))
      );
      resolve(value);
    };
    update((prompts) => [
      ...prompts,
      { id, title, content: render(answer), visible: true, close: answer },
    ]);
  });
}

export interface MenuItem {
  label: string;
  hint?: string;
  icon?: IconName;
  /** `loss` marks what deletes. */
  tone?: Tint;
  selected?: boolean;
  onPress: () => unknown;
}

export async function showMenu(title: string, items: readonly MenuItem[]) {
  const chosen = await ask<MenuItem>(title, (answer) =>
    items.map((item, index) => (
      <Row
        key={index}
        leading={item.icon && <Tile icon={item.icon} tone={item.tone} />}
        title={item.label}
        subtitle={item.hint}
        tone={item.tone === 'loss' ? 'loss' : 'ink'}
        trailing={item.selected && <Icon name="checkmark" tone="gain" />}
        onPress={() => answer(item)}
      />
    ))
  );
  await chosen?.onPress();
}

interface Question {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  variant?: 'danger' | 'filled';
}

export async function confirmFirst({
  title,
  message,
  confirm,
  cancel = i18n.t('cancel'),
  variant = 'danger',
}: Question) {
  const agreed = await ask<boolean>(title, (answer) => (
    <View className="gap-3">
      <Text size="row" tone="muted" className="mb-2">
        {message}
      </Text>
      <Button variant={variant} label={confirm} onPress={() => answer(true)} />
      <Button variant="quiet" label={cancel} onPress={() => answer(false)} />
    </View>
  ));
  return agreed === true;
}

export function PromptHost() {
  return usePrompts(({ prompts }) => prompts).map(({ id, title, content, visible, close }) => (
    <Sheet
      key={id}
      title={title}
      visible={visible}
      onClose={close}
      onGone={() => update((prompts) => prompts.filter((prompt) => prompt.id !== id))}>
      {content}
    </Sheet>
  ));
}
