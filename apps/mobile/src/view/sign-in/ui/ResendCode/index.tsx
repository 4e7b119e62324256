import { useEffect, useState } from 'react';
import { useLanguage, useTranslation } from '~/shared/i18n';
import { showToast, Text, TextLink } from '~/shared/ui';
import { describeRefusal, mailCode } from '../../model/flow';

/** A new code ends the one before it, which may only be slow to arrive. */
const WAIT_SECONDS = 30;

export function ResendCode({ email, onSent }: { email: string; onSent: () => void }) {
  const { t } = useTranslation('account', { keyPrefix: 'code' });
  const language = useLanguage();
  const [askedAt, setAskedAt] = useState(Date.now);
  const [now, setNow] = useState(askedAt);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, []);

  async function resend() {
    setAskedAt(now);
    try {
      await mailCode(email, language);
      onSent();
      showToast(t('resent'));
    } catch (error) {
      showToast(describeRefusal(error), { icon: 'alert-circle' });
    }
  }

  const seconds = WAIT_SECONDS - Math.round((now - askedAt) / 1000);
  return seconds > 0 ? (
    <Text figure tone="muted" className="mt-5">
      {t('resendIn', { seconds })}
    </Text>
  ) : (
    <TextLink label={t('resend')} onPress={resend} className="mt-2 self-start" />
  );
}
