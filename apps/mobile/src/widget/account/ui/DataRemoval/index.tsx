import { useState } from 'react';
import { deleteAccount, deleteEverywhere, readQueue, signOut, useAccount } from '~/entity/account';
import { useSetting } from '~/shared/db';
import { useTranslation } from '~/shared/i18n';
import { confirmFirst, Row, showFailure, showMenu, showToast, Tile } from '~/shared/ui';

type Removal = 'guest' | 'phone' | 'everywhere' | 'account';

const eraseDevice = () => signOut({ erase: true });

export function DataRemoval() {
  const { t } = useTranslation('account', { keyPrefix: 'removal' });
  const account = useAccount();
  const sync = useSetting('sync');
  const [running, setRunning] = useState<Removal>();

  /** `remove` gives `false` when the server has yet to follow. */
  async function askThen(removal: Removal, remove: () => Promise<unknown>) {
    const { done, ...question } = t(removal, { returnObjects: true });
    try {
      const unsent = removal === 'phone' ? (await readQueue()).waiting : 0;
      if (unsent > 0) question.message += `\n\n${t('unsent', { count: unsent })}`;
      if (!(await confirmFirst(question))) return;
      setRunning(removal);
      if ((await remove()) === false) showToast(t('notYet'), { icon: 'cloud-offline-outline' });
      else showToast(done);
    } catch (error) {
      showFailure(error);
    }
    setRunning(undefined);
  }

  function deleteAllData() {
    if (!account?.syncs) return askThen(sync && !sync.closed ? 'phone' : 'guest', eraseDevice);
    return showMenu(t('all'), [
      {
        ...t('choices.phone', { returnObjects: true }),
        icon: 'phone-portrait-outline',
        onPress: () => askThen('phone', eraseDevice),
      },
      {
        ...t('choices.everywhere', { returnObjects: true }),
        icon: 'trash-outline',
        tone: 'loss',
        onPress: () => askThen('everywhere', () => deleteEverywhere(account.userId)),
      },
    ]);
  }

  const scope = account?.syncs ? 'allSynced' : 'allLocal';
  return (
    <>
      <Row
        leading={<Tile icon="trash-outline" tone="loss" />}
        tone="loss"
        title={t('all')}
        subtitle={t(running === 'everywhere' ? 'running' : scope)}
        onPress={deleteAllData}
      />
      {account && (
        <Row
          leading={<Tile icon="person-remove-outline" tone="loss" />}
          tone="loss"
          title={t('account.confirm')}
          subtitle={t(running === 'account' ? 'running' : 'accountHint')}
          onPress={() => askThen('account', () => deleteAccount(account.userId))}
        />
      )}
    </>
  );
}
