// What a form fills in by itself. A proposal follows its inputs until the user types in its field.

export type FormValues = Record<string, unknown>;

interface Proposal<Values> {
  /** The fields it is worked out from. */
  from: readonly (keyof Values)[];
  /** Nothing, while there is nothing to propose. */
  value: (values: Values) => string | false | undefined;
  /** Whether a saved record took the proposal, where equal values cannot tell. */
  wasTaken?: boolean;
}

/** In order: each sees what those before it proposed. */
export type Proposals<Values> = { [Name in keyof Values]?: Proposal<Values> };

export interface ProposalState<Values> {
  /** The values of the record being edited. */
  saved?: Values;
  /** `false` once the user has typed in a field, `true` once they have asked for its proposal. */
  follows: { [Name in keyof Values]?: boolean };
  /** The field with the caret and the form's values when it got it. A price tick must not land there. */
  focus?: { name: keyof Values; values: Values };
}

const isSame = (one: unknown, other: unknown) =>
  one === other || (one !== '' && other !== '' && Number(one) === Number(other));

/**
 * The form's values with every proposal applied, and the fields that hold one. A saved value stays
 * until one of its inputs changes, and then follows only if it was a proposal itself.
 */
export function applyProposals<Values extends FormValues>(
  typed: Values,
  proposals: Proposals<Values>,
  { saved, follows, focus }: ProposalState<Values>
) {
  let values = typed;
  const proposed = new Set<keyof Values>();
  for (const name in proposals) {
    const proposal = proposals[name];
    if (!proposal || follows[name] === false) continue;
    const hasInputsOf = (other: Values) =>
      proposal.from.every((input) => isSame(values[input], other[input]));
    const keepsSaved =
      saved &&
      !follows[name] &&
      (hasInputsOf(saved) ||
        !(proposal.wasTaken ?? isSame(saved[name], proposal.value(saved) || '')));
    const kept = keepsSaved
      ? saved
      : focus?.name === name && hasInputsOf(focus.values) && focus.values;
    const value = kept ? kept[name] : proposal.value(values) || '';
    values = { ...values, [name]: value };
    if (!keepsSaved && value) proposed.add(name);
  }
  return { values, proposed };
}
