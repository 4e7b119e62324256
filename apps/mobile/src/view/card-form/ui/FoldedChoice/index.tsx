import { ChoiceField, useField } from '~/shared/form';
import { showMenu, TextLink } from '~/shared/ui';

interface FoldedChoiceProps {
  name: string;
  /** The words of the link. */
  question: string;
  label: string;
  hint?: string;
  /** The choice that folds it away again. */
  noneLabel: string;
  options: { value: string; label: string }[];
  onEdit?: (value: string) => void;
}

/** A choice that few people need. It stays a link until something is chosen. */
export function FoldedChoice({ question, noneLabel, options, ...field }: FoldedChoiceProps) {
  const { value, change } = useField(field.name, field.onEdit);
  if (value) {
    const none = { value: '', label: noneLabel };
    return <ChoiceField {...field} control="sheet" options={[none, ...options]} />;
  }
  const items = options.map((option) => ({
    label: option.label,
    onPress: () => change(option.value),
  }));
  return (
    items.length > 0 && (
      <TextLink label={question} onPress={() => showMenu(field.label, items)} className="-my-2" />
    )
  );
}
