import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '@presentation/theme';
import { Button } from '../controls/Button';
import { Column } from '../layout/Stack';
import { useScrollProps } from '../layout/useScrollProps';
import { QueryFallback, StaleNotice, useIsStale, type QueryState } from '../states/QueryStatus';
import { Spinner } from '../states/Spinner';
import { StateView, type StateViewProps } from '../states/StateView';

interface ListQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?(): Promise<unknown>;
}

interface QueryListProps<Item> {
  /** A paged query loads its next page as the list scrolls. */
  query: ListQueryState;
  /** Usually `query.data`. Undefined shows the query's loading or failed state. */
  items: readonly Item[] | undefined;
  getKey(item: Item): string;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem(item: Item, index: number): ReactNode;
  /** `rows` joins the items in one card with dividers. `cards` only spaces them. */
  layout?: 'rows' | 'cards';
  /** Omit it for a list that always has an item. */
  empty?: StateViewProps;
  /** When set, an empty list says that this search has no match. */
  searchText?: string;
  /** These scroll with the items. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Keeps the visible items still when items above them are added or removed. */
  keepsScrollPosition?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

function NextPageStatus({ query }: { query: ListQueryState }): ReactNode {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <Spinner />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      variant="tonal"
      size="medium"
      label={t('common.actions.retry')}
      onPress={() => query.fetchNextPage?.()}
    />
  );
}

/** A virtualized list with pull to refresh, paging, and every state of its query. */
export function QueryList<Item>({
  query,
  items,
  getKey,
  renderItem,
  layout = 'rows',
  empty,
  searchText,
  header,
  footer,
  keepsScrollPosition,
  ref,
}: QueryListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contentContainerStyle, ...scrollProps } = useScrollProps(query.refetch);
  const isStale = useIsStale(query);
  const lastIndex = (items?.length ?? 0) - 1;
  const canLoadNextPage =
    query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError;

  const renderCell = useCallback(
    ({ item, index }: { item: Item; index: number }) => {
      const rowStyle = [
        styles.row,
        index === 0 && styles.firstRow,
        index === lastIndex && styles.lastRow,
      ];
      return (
        <View style={layout === 'rows' ? rowStyle : styles.card}>{renderItem(item, index)}</View>
      );
    },
    [lastIndex, layout, renderItem, styles],
  );

  const noMatch: StateViewProps = {
    icon: 'magnify',
    title: t('common.search.noMatchTitle', { query: searchText }),
    message: t('common.search.noMatchMessage'),
  };
  const emptyView = empty && <StateView {...(searchText ? noMatch : empty)} />;

  return (
    <FlashList
      {...scrollProps}
      contentContainerStyle={[contentContainerStyle, lastIndex < 0 && styles.emptyContent]}
      ref={ref}
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      // The default anchors the first visible item, which hides items that are added above it.
      maintainVisibleContentPosition={{ disabled: !keepsScrollPosition }}
      onEndReached={() => canLoadNextPage && query.fetchNextPage?.()}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <Column gap="md" style={(isStale || Boolean(header)) && styles.header}>
          <StaleNotice query={query} />
          {header}
        </Column>
      }
      ListEmptyComponent={items ? emptyView : <QueryFallback query={query} skeleton={layout} />}
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          <NextPageStatus query={query} />
          {footer}
        </Column>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emptyContent: { flexGrow: 1 },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
  card: { paddingBottom: 10 },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
