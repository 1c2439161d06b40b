import type {GlyphProps} from '../Icon';
import {BENCH_PATHS} from './iconPaths';
import {PathIcon} from './PathIcon';

export function BenchIcon(props: GlyphProps) {
  return <PathIcon paths={BENCH_PATHS} {...props} />;
}
