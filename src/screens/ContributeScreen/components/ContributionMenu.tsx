import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';

import {osmLinkAtom} from '@/atoms/osmLink';
import {OptionSheet} from '@/components/OptionSheet';
import {isPushRequested} from '@/domain/osmLink';
import {formatPlaceName} from '@/i18n/placeText';

import type {ContributionItem} from '../contributionItems';
import {listMenuActions, type MenuAction} from '../menuActions';

const ICONS = {
  view: MapPin,
  edit: Pencil,
  retag: Tag,
  pushToOsm: Globe,
  discard: Undo,
  delete: Trash,
};

type Props = {
  item: ContributionItem;
  onOpenSheet: (sheetName: Exclude<MenuAction, 'view' | 'edit'>) => void;
  onClose: () => void;
};

export function ContributionMenu({item, onOpenSheet, onClose}: Props) {
  const {t, i18n} = useTranslation('contributions');
  const navigation = useNavigation();
  const osmLink = useAtomValue(osmLinkAtom);
  const {id} = item;
  const placeId = item.place.id;

  function openEditor() {
    if (item.kind === 'place') {
      navigation.navigate('EditPlace', {placeId});
    } else if (item.kind === 'measurement') {
      const {record} = item;
      const pushToOsm = record.osmSyncState
        ? isPushRequested(record.osmSyncState)
        : record.pushToOsm;
      navigation.navigate('Measure', {
        placeId,
        measurement: {...record, id, placeId, pushToOsm},
      });
    } else if (item.kind === 'report' && item.record.reason) {
      navigation.navigate('ReportIssue', {
        placeId,
        report: {...item.record, reason: item.record.reason, id, placeId},
      });
    }
  }

  function runAction(action: MenuAction) {
    if (action === 'view') {
      navigation.navigate('PlaceDetail', {placeId});
    } else if (action === 'edit') {
      openEditor();
    } else {
      onOpenSheet(action);
    }
  }

  return (
    <OptionSheet
      isVisible
      title={formatPlaceName(item.place, i18n)}
      options={listMenuActions(item, osmLink?.state).map(value => ({
        value,
        label: t(`actions.${value}`),
        icon: ICONS[value],
        isDestructive: value === 'discard' || value === 'delete',
      }))}
      onSelect={runAction}
      onClose={onClose}
    />
  );
}
