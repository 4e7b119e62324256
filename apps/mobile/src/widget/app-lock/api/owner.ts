import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { i18n } from '~/shared/i18n';

/** False in a browser, and on a phone with neither a passcode nor biometrics. */
export const canCheckOwner = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** Removing the phone's passcode takes that passcode, and must not shut its owner out for good. */
export async function checkOwner() {
  if (!(await canCheckOwner())) return true;
  const { success } = await authenticateAsync({
    promptMessage: i18n.t('settings:lock.prompt'),
    cancelLabel: i18n.t('cancel'),
  });
  return success;
}
