import { partition } from 'es-toolkit';
import { View } from 'react-native';
import { holdingDisplayOf } from '~/entity/holding';
import { TextField } from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import { TextLink } from '~/shared/ui';
import type { Folds } from '../../model/useFolds';
import type { FormPartProps } from '../../model/useTransactionForm';
import { FeeField, RateFields } from '../DetailFields';
import { PlaceField } from '../PlaceField';

/** The folded fields that are in sight, and the links to the rest. */
export function MoreFields({ state, folds }: FormPartProps & { folds: Folds }) {
  const { t } = useTranslation('portfolio', { keyPrefix: 'form' });
  const { shows, folded, open } = folds;
  const [note, details] = partition(folded, (part) => part === 'note');
  return (
    <>
      {shows('note') && (
        <TextField name="note" label={t('note')} autoFocus={!state.context.editing?.note} />
      )}
      {shows('place') && !holdingDisplayOf(state.values).asksPlace && <PlaceField />}
      {shows('fee') && <FeeField state={state} />}
      {shows('rates') && <RateFields state={state} />}
      {folded.length > 0 && (
        <View className="-my-2 flex-row flex-wrap justify-between gap-x-4">
          {note.length > 0 && <TextLink chevron label={t('addNote')} onPress={() => open(note)} />}
          {details.length > 0 && (
            <TextLink chevron label={t('moreDetails')} onPress={() => open(details)} />
          )}
        </View>
      )}
    </>
  );
}
