import Layers from 'lucide-react-native/icons/layers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '~/components/ui/emptyState';
import {OfflineBanner} from '~/components/ui/offlineBanner';
import {QueryView, type QueryState} from '~/components/ui/queryView';
import {useIsOnline} from '~/hooks/useIsOnline';

interface SuggestionsPlaceholderProps {
  query: QueryState;
}

/** The offline, loading, error and empty states of the suggestion list. */
export function SuggestionsPlaceholder({
  query,
}: SuggestionsPlaceholderProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <OfflineBanner message={t('builder.suggestions.offlineMessage')} />;
  }
  return (
    <QueryView query={query}>
      {() => (
        <EmptyState
          icon={Layers}
          title={t('builder.suggestions.emptyTitle')}
          message={t('builder.suggestions.emptyMessage')}
        />
      )}
    </QueryView>
  );
}
