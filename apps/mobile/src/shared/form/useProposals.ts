import {
  applyProposals,
  type FormValues,
  type Proposals,
  type ProposalState,
} from '@kesedar/core/form';
import { useEffect, useState } from 'react';
import { useWatch, type Path, type PathValue } from 'react-hook-form';
import { resetField, type SchemaForm } from './useSchemaForm';

interface Options<Values> {
  /** The form opened with a saved record's values. */
  editing: boolean;
  follows?: ProposalState<Values>['follows'];
}

/** Keeps each field that the user has not typed in at its proposal. */
export function useProposals<Values extends FormValues, Output>(
  form: SchemaForm<Values, Output>,
  proposals: Proposals<Values>,
  options: Options<Values>
) {
  type Name = Path<Values> & keyof Values;
  const saved = options.editing ? form.given : undefined;
  const [follows, setFollows] = useState<ProposalState<Values>['follows']>(options.follows ?? {});
  const [focus, setFocus] = useState<ProposalState<Values>['focus']>();
  const current = useWatch({ control: form.control }) as Values;
  const { values, proposed } = applyProposals(current, proposals, { saved, follows, focus });

  useEffect(() => {
    for (const name of Object.keys(proposals) as Name[]) {
      if (values[name] !== current[name]) resetField(form, name, values[name]);
    }
  });

  function setFollowing(name: Name, following: boolean) {
    setFocus(undefined);
    setFollows((before) => ({ ...before, [name]: following }));
  }
  return {
    values,
    isTyped: (name: Name) => follows[name] === false,
    isProposed: (name: Name) => proposed.has(name),
    /** Props for a field that follows its proposal until it is typed in. */
    proposed: (name: Name) => ({
      name,
      onEdit: () => setFollowing(name, false),
      onFocusChange: (focused: boolean) => setFocus(focused ? { name, values } : undefined),
    }),
    follow: (name: Name) => setFollowing(name, true),
    /** Puts a value in a field as if the user had typed it. */
    enter(name: Name, value: string) {
      setFollowing(name, false);
      form.setValue(name, value as PathValue<Values, Name>, { shouldDirty: true });
      form.clearErrors();
    },
  };
}
