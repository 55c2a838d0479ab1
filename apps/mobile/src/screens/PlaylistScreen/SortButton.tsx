import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BottomSheet, IconButton, OptionRow } from '../../components';
import { useDisplayStore } from '../../stores';
import { wholeList, type ListSort } from '../../types/listView';

const sortNames: Record<ListSort, string> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  shortest: 'Shortest first',
};

export function SortButton(): ReactNode {
  const chosen = useDisplayStore(({ sort }) => sort);
  const [choosing, setChoosing] = useState(false);

  function choose(sort: ListSort): void {
    useDisplayStore.setState({ sort });
    setChoosing(false);
  }

  return (
    <>
      <IconButton
        icon="sort"
        label={`Sort, ${sortNames[chosen]}`}
        selected={chosen !== wholeList.sort}
        onPress={() => setChoosing(true)}
      />
      <BottomSheet
        rows
        visible={choosing}
        onClose={() => setChoosing(false)}
        title="Sort"
        subtitle="Articles play in the order shown"
      >
        <View role="radiogroup" aria-label="Sort">
          {(Object.keys(sortNames) as ListSort[]).map((sort) => (
            <OptionRow key={sort} title={sortNames[sort]} chosen={sort === chosen} onPress={() => choose(sort)} />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
