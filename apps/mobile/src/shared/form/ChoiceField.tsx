import { useTranslation } from '../i18n';
import { Chips, Icon, PillSwitch, showMenu, Text, Touchable, type ChoiceProps } from '../ui';
import { fieldBoxClass, FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './useField';

function Select<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { t } = useTranslation();
  const chosen = options.find((option) => option.value === value);
  const caption = chosen?.label ?? t('choose');
  const items = options.map((option) => ({
    label: option.label,
    selected: option === chosen,
    onPress: () => onChange(option.value),
  }));
  return (
    <Touchable
      aria-label={`${label}: ${caption}`}
      onPress={() => showMenu(label, items)}
      className={fieldBoxClass(false)}>
      <Text size="row" tone={chosen ? 'ink' : 'muted'} className="flex-1">
        {caption}
      </Text>
      <Icon name="chevron-down" size={18} tone="muted" />
    </Touchable>
  );
}

const CONTROLS = { chips: Chips, pill: PillSwitch, sheet: Select };

interface ChoiceFieldProps<Value> extends FieldProps, Pick<ChoiceProps<Value>, 'options'> {
  control?: keyof typeof CONTROLS;
  onEdit?: (value: Value) => void;
}

export function ChoiceField<Value extends string>({
  name,
  options,
  control = 'chips',
  onEdit,
  ...frame
}: ChoiceFieldProps<Value>) {
  const { value, error, change } = useField<Value>(name, onEdit);
  const Control: typeof Select = CONTROLS[control];
  return (
    <FieldFrame {...frame} error={error}>
      <Control label={frame.label} options={options} value={value} onChange={change} />
    </FieldFrame>
  );
}
