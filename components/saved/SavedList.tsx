import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import type { StoredList } from '@/services/storage/types';
import { space } from '@/style/tokens';

interface Props<Item> {
  list: Pick<StoredList<Item, never>, 'store' | 'reload'>;
  emptyText: string;
  renderRow: (item: Item) => ReactElement;
}

const describeUnreadable = (count: number) =>
  count === 1
    ? "1 saved item can't be read by this version of the app. It stays on this device."
    : `${count} saved items can't be read by this version of the app. They stay on this device.`;

export function SavedList<Item extends { id: string }>(props: Props<Item>) {
  const { list, emptyText, renderRow } = props;
  const { items, unreadableCount, readFailed } = useStore(list.store);
  const retry = { label: 'Retry', run: () => void list.reload() };
  return (
    <>
      {readFailed && (
        <Notice
          kind="error"
          text="Couldn't read what you saved."
          action={retry}
          style={styles.notice}
        />
      )}
      {unreadableCount > 0 && (
        <Notice kind="warning" text={describeUnreadable(unreadableCount)} style={styles.notice} />
      )}
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        // Each row holds gesture handlers, so keep few of them mounted.
        windowSize={5}
        initialNumToRender={12}
        ListEmptyComponent={readFailed ? null : <EmptyState icon="bookmark" text={emptyText} />}
        contentContainerStyle={items.length === 0 && styles.empty}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.l, marginBottom: space.s },
  empty: { flexGrow: 1, justifyContent: 'center' },
});
