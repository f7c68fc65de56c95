import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeleteCoachReport, useRenameCoachReport} from '~/api/coachReports';
import type {CoachReportSummary} from '~/api/schema';
import {ConfirmDialog} from '~/components/ui/confirmDialog';
import {IconButton} from '~/components/ui/iconButton';
import {RenameDialog} from '~/components/ui/renameDialog';
import {Row} from '~/components/ui/row';
import {useIsOnline} from '~/hooks/useIsOnline';
import {getErrorMessage} from '~/i18n/getErrorMessage';
import {getReportName} from './coachLabels';

interface ReportActionsProps {
  report: CoachReportSummary;
  variant: 'plain' | 'blue';
  onDeleted?(): void;
}

/** The Rename and Delete buttons. A dialog stays open until its request succeeds. */
export function ReportActions({
  report,
  variant,
  onDeleted,
}: ReportActionsProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const name = getReportName(report);
  const renaming = useRenameCoachReport(report.id);
  const deletion = useDeleteCoachReport(report.id);
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(
    null,
  );

  function closeDialog(): void {
    setOpenDialog(null);
    renaming.reset();
    deletion.reset();
  }

  function handleDeleted(): void {
    closeDialog();
    onDeleted?.();
  }

  return (
    <Row gap="xs">
      <IconButton
        variant={variant}
        icon={Pencil}
        label={t('coach.actions.rename', {name})}
        isDisabled={!isOnline}
        onPress={() => setOpenDialog('rename')}
      />
      <IconButton
        variant={variant}
        icon={Trash}
        label={t('coach.actions.delete', {name})}
        isDisabled={!isOnline}
        onPress={() => setOpenDialog('delete')}
      />
      <RenameDialog
        isVisible={openDialog === 'rename'}
        title={t('coach.actions.renameTitle')}
        initialName={name}
        isLoading={renaming.isPending}
        error={renaming.error ? getErrorMessage(renaming.error) : undefined}
        onSubmit={newName => renaming.mutate(newName, {onSuccess: closeDialog})}
        onClose={closeDialog}
      />
      <ConfirmDialog
        isDestructive
        isVisible={openDialog === 'delete'}
        title={t('coach.actions.deleteTitle')}
        message={t('coach.actions.deleteBody', {name})}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(undefined, {onSuccess: handleDeleted})}
        onClose={closeDialog}
      />
    </Row>
  );
}
