import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '~/components/ui/badge';
import {IconButton} from '~/components/ui/iconButton';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {RenameDialog} from '~/components/ui/renameDialog';
import {showUndoToast} from '~/components/ui/toast';
import type {WarDeckSet} from '~/domain/warDecks/warDeckSet';
import {useWarDeckSets} from '~/hooks/useWarDeckSets';
import {useWarDecksStore} from '~/store/warDecksStore';

export function SavedSetsPanel(): ReactElement | null {
  const {t} = useTranslation();
  const {draft, upsertSet, deleteSet} = useWarDecksStore();
  const {sets, replaceDraft} = useWarDeckSets();
  const [renamedSet, setRenamedSet] = useState<WarDeckSet | null>(null);

  function describeSet({slots, conflicts}: WarDeckSet): string {
    const deletedCount = slots.filter(deck => deck === null).length;
    if (deletedCount > 0) {
      return t('warDecks.sets.incomplete', {count: deletedCount});
    }
    return conflicts.length > 0
      ? t('warDecks.check.conflictTitle', {count: conflicts.length})
      : t('warDecks.check.readyMessage');
  }

  function deleteWithUndo(set: WarDeckSet): void {
    deleteSet(set.id);
    showUndoToast(t('warDecks.sets.deleted', {name: set.name}), () =>
      upsertSet(set),
    );
  }

  if (sets.length === 0) {
    return null;
  }
  return (
    <Panel isFlush title={t('warDecks.sets.title')}>
      {sets.map((set, index) => (
        <ListRow
          key={set.id}
          testID="war-deck-set"
          index={index + 1}
          title={set.name}
          subtitle={describeSet(set)}
          accessibilityLabel={t('warDecks.open', {name: set.name})}
          badge={
            set.id === draft.setId && (
              <Badge tone="win" label={t('warDecks.sets.current')} />
            )
          }
          onPress={() => replaceDraft({slots: set.slots, setId: set.id})}
          action={
            <>
              <IconButton
                variant="plain"
                icon={Pencil}
                label={t('warDecks.sets.rename', {name: set.name})}
                onPress={() => setRenamedSet(set)}
              />
              <IconButton
                variant="plain"
                icon={Trash}
                label={t('warDecks.sets.delete', {name: set.name})}
                onPress={() => deleteWithUndo(set)}
              />
            </>
          }
        />
      ))}
      {renamedSet && (
        <RenameDialog
          isVisible
          title={t('warDecks.sets.renameTitle')}
          initialName={renamedSet.name}
          onSubmit={name => {
            upsertSet({...renamedSet, name});
            setRenamedSet(null);
          }}
          onClose={() => setRenamedSet(null)}
        />
      )}
    </Panel>
  );
}
