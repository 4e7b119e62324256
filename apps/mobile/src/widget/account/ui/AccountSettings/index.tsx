import { router } from 'expo-router';
import { readQueue, signOut, useAccount } from '~/entity/account';
import { useTranslation } from '~/shared/i18n';
import { confirmFirst, Notice, Row, SectionTitle, showFailure, TextLink, Tile } from '~/shared/ui';
import { SignInInvitation } from '../SignInInvitation';
import { SyncState } from '../SyncState';

export function AccountSettings() {
  const { t } = useTranslation('account');
  const account = useAccount();
  if (!account) return <SignInInvitation />;

  async function askToSignOut() {
    const { waiting } = await readQueue();
    const message = waiting > 0 ? t('signOut.unsent', { count: waiting }) : t('signOut.message');
    const question = { title: t('signOut.title'), message, confirm: t('signOut.action') };
    if (await confirmFirst({ ...question, variant: 'filled' })) await signOut();
  }

  return (
    <>
      <SectionTitle
        title={t('title')}
        aside={
          <TextLink label={t('signOut.action')} onPress={() => askToSignOut().catch(showFailure)} />
        }
      />
      <Row
        leading={<Tile icon="person-outline" />}
        title={t('signedIn')}
        subtitle={account.email}
      />
      {account.syncs ? (
        <SyncState account={account} />
      ) : (
        <Notice
          icon="pause-circle-outline"
          title={t('kept.paused')}
          message={t('kept.decide')}
          onPress={() => router.navigate('/sign-in/records')}
        />
      )}
    </>
  );
}
