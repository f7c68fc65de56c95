import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatDateTime} from '~/domain/format';
import {useIsOnline} from '~/hooks/useIsOnline';
import {AppText} from './appText';
import {Badge} from './badge';
import {IconButton} from './iconButton';
import type {QueryState} from './queryView';
import {Row} from './row';

interface DataStampProps {
  /** An ISO 8601 string or epoch milliseconds. */
  updatedAt: string | number;
  /** Precedes the time, such as the sample size. */
  details?: string;
  isSampleData?: boolean;
  /** Adds a Refresh button, which is disabled offline. */
  query?: Pick<QueryState, 'refetch' | 'isFetching'>;
}

export function DataStamp({
  updatedAt,
  details,
  isSampleData = false,
  query,
}: DataStampProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Row>
      <Row isWrapping style={styles.text}>
        {details ? <AppText variant="caption">{details}</AppText> : null}
        <AppText variant="caption">
          {t('common.updatedAt', {time: formatDateTime(updatedAt)})}
        </AppText>
      </Row>
      {isSampleData && <Badge tone="warning" label={t('common.sampleData')} />}
      {query && (
        <IconButton
          variant="plain"
          icon={RefreshCw}
          iconSize={16}
          label={t('common.refresh')}
          isDisabled={!isOnline || query.isFetching}
          onPress={() => query.refetch()}
          style={styles.refresh}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, rowGap: 0},
  refresh: {marginVertical: -12, marginHorizontal: -10},
});
