import type {PostProcessorModule} from 'i18next';

const UNIT_PATTERN = /(\d) (?=(?:cm|m|km|min|h|u|Min|Std|%)(?:$|[\s.,?)]))/g;
const FRENCH_PUNCTUATION_PATTERN = /(«) | (?=[:;?!»])/g;

/** Prevents a line break between a number and its unit, and at French punctuation. */
export const nonBreakingSpaces: PostProcessorModule = {
  type: 'postProcessor',
  name: 'nonBreakingSpaces',
  process: text =>
    text
      .replace(UNIT_PATTERN, '$1\u00a0')
      .replace(FRENCH_PUNCTUATION_PATTERN, '$1\u00a0'),
};
