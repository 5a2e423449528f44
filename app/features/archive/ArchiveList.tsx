import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, RefreshControl, StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/app/features/sync/usePullToRefresh';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';

interface ArchiveListProps<Item> extends Pick<
  FlatListProps<Item>,
  'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  items: Item[];
  header: ReactElement;
  renderRow(item: Item): ReactElement;
}

/** A virtualised list whose rows join into one card, as those of a `ListGroup` do. */
export function ArchiveList<Item extends { id: string }>({
  items,
  header,
  renderRow,
  ...listProps
}: ArchiveListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const { isRefreshing, onRefresh } = usePullToRefresh();
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === items.length - 1 && styles.lastCell,
            { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
        />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  header: { marginBottom: spacing.sm },
  cell: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastCell: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
});
