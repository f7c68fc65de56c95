import Hash from 'lucide-react-native/icons/hash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {EmptyState} from './emptyState';

interface NoTagStateProps {
  /** What the screen shows once a tag is linked. */
  message: string;
}

export function NoTagState({message}: NoTagStateProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Hash}
      title={t('common.noTagTitle')}
      message={message}
      action={{
        label: t('common.noTagAction'),
        onPress: () => navigation.navigate('LinkTag'),
      }}
    />
  );
}
