import { BLANK_RUNNING_PLAN, leftOfPlans, runningPlansForm } from '@kesedar/core/card';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { NumberField, TextField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Button, Fact, IconButton, Panel } from '~/shared/ui';
import { InterestFields } from './InterestFields';

/** The quick list: each plan as its line on the statement reads. */
export function RunningPlansField() {
  const { t } = useTranslation('cards', { keyPrefix: 'running' });
  const format = useFormat();
  const { fields, append, remove } = useFieldArray({ name: 'plans' });
  const left = leftOfPlans(runningPlansForm(useToday()).safeParse(useWatch()).data?.plans ?? []);
  return (
    <>
      {fields.map(({ id }, index) => (
        <Panel key={id} className="gap-3 pb-4">
          <View className="-mr-3 flex-row items-end">
            <View className="flex-1">
              <TextField
                name={`plans.${index}.description`}
                label={t('name', { no: index + 1 })}
                placeholder={t('nameExample')}
              />
            </View>
            <View className="mb-1">
              <IconButton
                icon="close-outline"
                tone="muted"
                label={t('remove', { no: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          </View>
          <View className="flex-row flex-wrap gap-2">
            <NumberField
              name={`plans.${index}.amount`}
              label={t('amount')}
              className="min-w-[136px] flex-[2]"
            />
            <View className="min-w-[136px] flex-[2] flex-row flex-wrap gap-2">
              <NumberField
                whole
                name={`plans.${index}.part`}
                label={t('part')}
                placeholder="4"
                className="flex-1"
              />
              <NumberField
                whole
                name={`plans.${index}.parts`}
                label={t('parts')}
                placeholder="9"
                className="flex-1"
              />
            </View>
          </View>
          <InterestFields row={`plans.${index}`} />
        </Panel>
      ))}
      {left > 0 && <Fact label={t('left')} value={format.kurus(left)} />}
      <Button
        variant="outlined"
        label={t(fields.length > 0 ? 'another' : 'first')}
        onPress={() => append(BLANK_RUNNING_PLAN)}
      />
    </>
  );
}
