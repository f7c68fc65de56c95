import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '~/components/ui/emptyState';
import {useAppNavigation} from '~/navigation/navigationHooks';

export function MissingBattleState(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('session.battle.missingTitle')}
      message={t('session.battle.missingBody')}
      action={{
        label: t('session.battle.goBack'),
        onPress: navigation.goBack,
        variant: 'blue',
      }}
    />
  );
}
