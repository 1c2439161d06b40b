import type {OsmSync} from '@/domain/osmLink';

import type {Translate} from './translate';

/** Returns the text of the state, followed by that of the reason when there is one. */
export function describeOsmSync(
  {state, reason}: OsmSync,
  t: Translate,
): string[] {
  const stateText = t(`sync.state.${state}`, {ns: 'osm'});
  return reason
    ? [stateText, t(`sync.reason.${reason}`, {ns: 'osm'})]
    : [stateText];
}
