import { changeView, useSetting } from '../../db';
import { useFormat } from '../../format';
import { useTranslation } from '../../i18n';
import { PillSwitch } from '../PillSwitch';
import { showFailure } from '../Toast';

/** Sets the display currency for the whole app. */
export function CurrencySwitch() {
  const { t } = useTranslation('settings');
  return (
    <PillSwitch
      label={t('currency')}
      options={useFormat().currencyOptions}
      value={useSetting('displayCurrency')}
      onChange={(displayCurrency) => changeView({ displayCurrency }).catch(showFailure)}
      look="quiet"
      width={138}
    />
  );
}
