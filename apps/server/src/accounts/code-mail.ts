import { SIGN_IN_CODE_MINUTES } from '@kesedar/core/sync';
import type { Language } from '@kesedar/core/text';
import type { Mail } from './mailer';

const WORDING = {
  tr: {
    subject: 'Kesedar giriş kodunuz',
    use: `Giriş yapmak için bu kodu uygulamaya girin. Kod ${SIGN_IN_CODE_MINUTES} dakika geçerlidir.`,
    caution: 'Kodu kimseyle paylaşmayın. Bu isteği siz yapmadıysanız e-postayı dikkate almayın.',
  },
  en: {
    subject: 'Your Kesedar sign-in code',
    use: `Enter this code in the app to sign in. It works for ${SIGN_IN_CODE_MINUTES} minutes.`,
    caution: 'Never share it. If you did not ask for it, you can ignore this e-mail.',
  },
};

export function codeMail(code: string, language: Language): Mail {
  const { subject, use, caution } = WORDING[language];
  return {
    subject,
    text: `${subject}: ${code}\n\n${use}\n${caution}\n`,
    html: `<div lang="${language}" style="font-family:sans-serif;line-height:1.5;max-width:420px">
<h2>${subject}</h2>
<p style="font-size:34px;font-weight:bold;letter-spacing:6px;margin:0">${code}</p>
<p>${use}</p>
<p><small>${caution}</small></p>
</div>`,
  };
}
