import { CURRENCIES } from '@kesedar/core/money';
import { useTranslation } from 'react-i18next';
import { changeSettings, useSetting } from '../../db';
import { PillSwitch } from '../PillSwitch';
import { showFailure } from '../Toast';

const OPTIONS = CURRENCIES.map((currency) => ({ value: currency, label: currency }));

/** Sets the display currency for the whole app. */
export function CurrencySwitch() {
  const { t } = useTranslation('settings');
  return (
    <PillSwitch
      label={t('currency')}
      options={OPTIONS}
      value={useSetting('displayCurrency')}
      onChange={(displayCurrency) => changeSettings({ displayCurrency }).catch(showFailure)}
      className="w-[164px]"
    />
  );
}
