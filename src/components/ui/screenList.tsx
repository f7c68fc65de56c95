import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '~/theme';
import {ListCell} from './listCell';
import {QueryBanner, QueryView, type QueryState} from './queryView';
import {usePullToRefresh} from './usePullToRefresh';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** Adds the loading, error and offline states, the stale-data banner and pull to refresh. */
  query?: QueryState;
  /** Scrolls with the rows, and stays in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Shown when `data` is empty. */
  empty?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** The recycling list of a `<Screen isScrollable={false}>`. */
export function ScreenList<Item>({
  query,
  header,
  skeleton,
  empty,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh(query?.refetch);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a new sort order scrolls to wherever the first visible row moved.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <View style={styles.header}>
          {query && <QueryBanner query={query} />}
          {header}
          {/* Adds the gap under the header only if the header has content. */}
          <View />
        </View>
      }
      ListEmptyComponent={
        <View>
          {query ? (
            <QueryView query={query} skeleton={skeleton} hasBanner={false}>
              {() => empty}
            </QueryView>
          ) : (
            empty
          )}
        </View>
      }
      {...listProps}
    />
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {padding: spacing.md},
  header: {gap: 10},
  separator: {height: spacing.sm},
});
