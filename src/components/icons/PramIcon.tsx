import type {GlyphProps} from '../Icon';
import {PRAM_PATHS} from './iconPaths';
import {PathIcon} from './PathIcon';

export function PramIcon(props: GlyphProps) {
  return <PathIcon paths={PRAM_PATHS} {...props} />;
}
