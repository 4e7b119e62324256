import { changeSettings, useSetting } from '../../db';
import { useTranslation } from '../../i18n';
import { IconButton } from '../IconButton';
import { showFailure } from '../Toast';

/** Hides or shows the amounts on every screen. */
export function EyeButton() {
  const { t } = useTranslation('portfolio');
  const hidden = useSetting('amountsHidden');
  return (
    <IconButton
      icon={hidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(hidden ? 'showAmounts' : 'hideAmounts')}
      onPress={() => changeSettings({ amountsHidden: !hidden }).catch(showFailure)}
    />
  );
}
