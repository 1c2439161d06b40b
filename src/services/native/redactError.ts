// Libraries put values in their messages: ts-pattern appends its input as JSON.
const JSON_SUFFIX_PATTERN = /("|\{\s*"|\[\s*["\d{])[\s\S]*/;
// Numbers, coordinates, ids, tokens, e-mail addresses and query strings.
const VALUE_PATTERN = /[\d@=]/;
const REPLACEMENT = '<redacted>';

/** Returns a copy of error, with its stack frames, whose message has the matches of both patterns replaced. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`a value of type ${typeof error} was thrown`);
  }
  const message = error.message
    .replace(JSON_SUFFIX_PATTERN, REPLACEMENT)
    .replace(/\S+/g, word => (VALUE_PATTERN.test(word) ? REPLACEMENT : word));
  return Object.assign(new Error(message), {
    name: error.name,
    stack: error.stack?.replace(error.message, () => message),
  });
}
