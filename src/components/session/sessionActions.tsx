import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '~/components/ui/confirmDialog';
import {IconButton} from '~/components/ui/iconButton';
import {RenameDialog} from '~/components/ui/renameDialog';
import {Row} from '~/components/ui/row';
import type {Session} from '~/domain/sessions';
import {useSessionEditsStore} from '~/store/sessionEditsStore';
import {useSessionName} from './sessionLabels';

interface SessionActionsProps {
  session: Session;
  variant: 'plain' | 'blue';
  onDeleted?(): void;
}

/** The Rename and Delete buttons, with their dialogs. */
export function SessionActions({
  session,
  variant,
  onDeleted,
}: SessionActionsProps): ReactElement {
  const {t} = useTranslation();
  const name = useSessionName(session);
  const renameSession = useSessionEditsStore(state => state.renameSession);
  const deleteSession = useSessionEditsStore(state => state.deleteSession);
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(
    null,
  );
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <Row gap="xs">
      <IconButton
        variant={variant}
        icon={Pencil}
        label={t('session.history.rename', {name})}
        onPress={() => setOpenDialog('rename')}
      />
      <IconButton
        variant={variant}
        icon={Trash}
        label={t('session.history.delete', {name})}
        onPress={() => setOpenDialog('delete')}
      />
      <RenameDialog
        isVisible={openDialog === 'rename'}
        title={t('session.history.renameTitle')}
        initialName={name}
        onSubmit={newName => {
          closeDialog();
          renameSession(session, newName);
        }}
        onClose={closeDialog}
      />
      <ConfirmDialog
        isDestructive
        isVisible={openDialog === 'delete'}
        title={t('session.history.deleteTitle')}
        message={t('session.history.deleteBody', {
          name,
          count: session.battles.length,
        })}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          closeDialog();
          onDeleted?.();
          deleteSession(session);
        }}
        onClose={closeDialog}
      />
    </Row>
  );
}
