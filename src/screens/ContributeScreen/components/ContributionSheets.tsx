import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import type {PhotoTag} from '@/api/generated';
import {zPhotoTag} from '@/api/generated/zod.gen';
import {actionQueueAtom} from '@/atoms/actionQueue';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {
  DeleteContributionSheet,
  type DeletionInput,
} from '@/components/DeleteContributionSheet';
import {OptionSheet} from '@/components/OptionSheet';
import {OsmMeasurementSheet} from '@/components/osm/OsmMeasurementSheet';
import {useSaveAction} from '@/hooks/useSaveAction';

import {type ContributionItem, isUnsentRecord} from '../contributionItems';
import {ContributionMenu} from './ContributionMenu';

export type SheetName = 'menu' | 'retag' | 'pushToOsm' | 'discard' | 'delete';

type Props = {
  item: ContributionItem;
  sheetName: SheetName;
  onOpen: (sheetName: SheetName) => void;
  onClose: () => void;
};

function createDeletionInput({
  id,
  kind,
  place,
  record,
}: ContributionItem): DeletionInput {
  return kind === 'measurement'
    ? {
        type: 'measurement.delete',
        place,
        payload: {id, measuredAt: record.measuredAt},
      }
    : {type: `${kind}.delete`, place, payload: {id}};
}

function getDiscardMessageKey(item: ContributionItem) {
  if (!isUnsentRecord(item)) {
    return 'discard.change';
  }
  return item.kind === 'place' ? 'discard.place' : 'discard.record';
}

export function ContributionSheets({item, sheetName, onOpen, onClose}: Props) {
  const {t} = useTranslation(['contributions', 'photos']);
  const queue = useAtomValue(actionQueueAtom);
  const saveAction = useSaveAction();

  function discardActions() {
    onClose();
    item.queuedActions.forEach(({id}) => queue?.discardAction(id));
  }

  function saveTag(tag: PhotoTag) {
    saveAction(
      {type: 'photo.update', place: item.place, payload: {id: item.id, tag}},
      t('retagged'),
    );
  }

  return (
    <>
      {sheetName === 'menu' && (
        <ContributionMenu item={item} onOpenSheet={onOpen} onClose={onClose} />
      )}
      {item.kind === 'photo' && (
        <OptionSheet
          isVisible={sheetName === 'retag'}
          title={t('retagTitle')}
          options={zPhotoTag.options.map(value => ({
            value,
            label: t(`photos:tag.${value}`),
          }))}
          value={item.record.tag ?? null}
          onSelect={saveTag}
          onClose={onClose}
        />
      )}
      {sheetName === 'pushToOsm' && (
        <OsmMeasurementSheet measurementId={item.id} onClose={onClose} />
      )}
      <ConfirmationSheet
        // The actions can be sent while the question is open.
        isVisible={sheetName === 'discard' && item.queuedActions.length > 0}
        isDestructive
        title={t('discard.title')}
        message={t(getDiscardMessageKey(item))}
        confirmLabel={t('actions.discard')}
        onConfirm={discardActions}
        onClose={onClose}
      />
      <DeleteContributionSheet
        input={sheetName === 'delete' ? createDeletionInput(item) : null}
        onClose={onClose}
      />
    </>
  );
}
