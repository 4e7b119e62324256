import type { TextInput, TextInputChangeEvent } from 'react-native';

/** Both platforms send the selection with a change, though React Native's types leave it out. */
type Change = TextInputChangeEvent['nativeEvent'] & { selection?: { end: number } };

export const caretAfter = ({ nativeEvent }: { nativeEvent: Change }) => nativeEvent.selection?.end;

export const placeCaret = (input: TextInput, at: number) => input.setSelection(at, at);
