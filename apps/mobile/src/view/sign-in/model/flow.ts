import type { Language } from '@kesedar/core/text';
import { create } from 'zustand';
import { requestCode } from '~/entity/account';
import { errorCodeOf } from '~/shared/api';
import { describeFailure, i18n } from '~/shared/i18n';

/** Kept out of the route, so that no link can choose whose account a code opens. */
export const useMailedCode = create<{ email?: string }>(() => ({}));

export async function mailCode(email: string, language: Language) {
  await requestCode(email, language);
  useMailedCode.setState({ email });
}

export const describeRefusal = (error: unknown) =>
  i18n.t(`account:errors.${errorCodeOf(error)}`, { defaultValue: describeFailure(error) });
