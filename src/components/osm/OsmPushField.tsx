import {useAtomValue, useSetAtom} from 'jotai';
import Globe from 'lucide-react-native/icons/globe';
import {useTranslation} from 'react-i18next';

import {isOsmPushEnabledAtom, osmLinkAtom} from '@/atoms/osmLink';
import {Card} from '@/components/Card';
import {Notice} from '@/components/Notice';
import {SwitchRow} from '@/components/SwitchRow';
import type {Category} from '@/domain/categories';
import {canPushCategory} from '@/domain/osmLink';

type Props = {
  category: Category;
  /** From usePushToOsm. */
  pushToOsm: boolean;
  /** An edit keeps the choice that the measurement was saved with. */
  isEdit: boolean;
};

export function OsmPushField({category, pushToOsm, isEdit}: Props) {
  const {t} = useTranslation('osm');
  const link = useAtomValue(osmLinkAtom);
  const setIsPushEnabled = useSetAtom(isOsmPushEnabledAtom);
  if (link?.state !== 'linked' || !canPushCategory(category)) {
    return null;
  }
  const name = link.displayName ?? '';
  if (isEdit) {
    return pushToOsm ? (
      <Notice tone="primary" icon={Globe} message={t('field.edit', {name})} />
    ) : null;
  }
  return (
    <Card tone="outlined" padding="rows">
      <SwitchRow
        title={t('field.title')}
        subtitle={t('field.hint', {name})}
        isChecked={pushToOsm}
        onChange={setIsPushEnabled}
      />
    </Card>
  );
}
