import {useMutation} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteUserData} from '~/api/account';
import {hasErrorCode} from '~/api/apiError';
import {ConfirmDialog} from '~/components/ui/confirmDialog';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {showToast} from '~/components/ui/toast';
import {getErrorMessage} from '~/i18n/getErrorMessage';
import {useAccount} from '~/store/accountStore';

export function DeleteDataPanel(): ReactElement {
  const {t} = useTranslation();
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate, reset, error, isPending} = useMutation({
    mutationFn: deleteUserData,
    onSuccess: () => showToast({title: t('more.deleteData.done')}),
    // The dialog would cover the sign-in screen that an ended session opens.
    onError: cause =>
      hasErrorCode(cause, 'invalid_token') && setIsConfirming(false),
  });

  const paragraphs = [
    t(`more.deleteData.${account ? 'signedInMessage' : 'signedOutMessage'}`),
    account?.entitlement?.willRenew && t('more.deleteData.subscriptionWarning'),
  ];

  return (
    <Panel isFlush>
      <ListRow
        icon={Trash}
        iconColor="loss"
        titleColor="loss"
        title={t('more.deleteData.title')}
        subtitle={t('more.deleteData.summary')}
        onPress={() => {
          reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        isLoading={isPending}
        title={t('more.deleteData.confirmTitle')}
        message={paragraphs.filter(Boolean).join('\n\n')}
        error={
          error
            ? t('more.deleteData.failed', {cause: getErrorMessage(error)})
            : undefined
        }
        confirmLabel={t(error ? 'common.retry' : 'common.delete')}
        onConfirm={mutate}
        onClose={() => setIsConfirming(isPending)}
      />
    </Panel>
  );
}
