import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../ui/emptyState';

interface NoCardMatchStateProps {
  onShowAll(): void;
}

export function NoCardMatchState({
  onShowAll,
}: NoCardMatchStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('decks.picker.noMatch')}
      action={{
        label: t('decks.picker.showAll'),
        variant: 'blue',
        onPress: onShowAll,
      }}
    />
  );
}
