type MessageValues = Record<string, string | number>;

/**
 * Packs a text key and its values into a zod message, for the app to word under the field.
 * A bare key is one of the common errors; "cards:errors.x" names a feature's own text.
 */
export const fieldMessage = (key: string, values?: MessageValues) =>
  values ? `${key} ${JSON.stringify(values)}` : key;

export function readFieldMessage(message: string) {
  const start = message.indexOf(' {');
  return start < 0
    ? { key: message, values: {} }
    : { key: message.slice(0, start), values: JSON.parse(message.slice(start)) as MessageValues };
}
