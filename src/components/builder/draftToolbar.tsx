import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Import from 'lucide-react-native/icons/import';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '~/components/ui/iconButton';
import {Inset} from '~/components/ui/inset';
import {createDraft, type DeckDraft} from '~/domain/deckDraft';
import {useBuilderStore} from '~/store/builderStore';
import {spacing} from '~/theme';
import {ArrangeSheet} from './arrangeSheet';
import {ImportSheet} from './importSheet';
import {TowerTroopButton} from './towerTroopButton';

interface DraftToolbarProps {
  draft: DeckDraft;
}

export function DraftToolbar({draft}: DraftToolbarProps): ReactElement {
  const {t} = useTranslation();
  const canUndo = useBuilderStore(state => state.history.length > 0);
  const editDraft = useBuilderStore(state => state.editDraft);
  const undoEdit = useBuilderStore(state => state.undoEdit);
  const [openSheet, setOpenSheet] = useState<'arrange' | 'import' | null>(null);
  const isEmpty = draft.slots.every(card => card === null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Inset style={styles.toolbar}>
      <TowerTroopButton
        towerTroopId={draft.towerTroopId}
        onChange={towerTroopId => editDraft(() => ({towerTroopId}))}
      />
      <IconButton
        variant="plain"
        color="text"
        icon={Import}
        label={t('builder.import.title')}
        onPress={() => setOpenSheet('import')}
      />
      <IconButton
        variant="plain"
        color="text"
        icon={ArrowDownUp}
        label={t('builder.arrange.title')}
        isDisabled={isEmpty}
        onPress={() => setOpenSheet('arrange')}
      />
      <IconButton
        variant="plain"
        color="text"
        icon={Undo}
        label={t('builder.undo')}
        isDisabled={!canUndo}
        onPress={undoEdit}
      />
      <IconButton
        variant="plain"
        color="text"
        icon={Trash}
        label={t('builder.clear')}
        isDisabled={isEmpty && draft.savedDeckId === null}
        onPress={() => editDraft(() => createDraft())}
      />
      {openSheet === 'arrange' && (
        <ArrangeSheet slots={draft.slots} onClose={closeSheet} />
      )}
      {openSheet === 'import' && <ImportSheet onClose={closeSheet} />}
    </Inset>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingLeft: spacing.sm,
  },
});
