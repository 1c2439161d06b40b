export type TextTree = {[key: string]: string | TextTree};

/**
 * Copies each `_other` text to `_many`. French selects that plural category for
 * multiples of a million, and i18next does not fall back from it to `_other`.
 */
export function addManyForms(tree: TextTree): TextTree {
  const result: TextTree = {};
  for (const [key, value] of Object.entries(tree)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) {
      result[key.replace(/_other$/, '_many')] = value;
    }
  }
  return result;
}
