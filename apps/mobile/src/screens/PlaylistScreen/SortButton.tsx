import { useState, type ReactNode } from 'react';
import { ChoiceSheet, IconButton } from '../../components';
import { useDisplayStore } from '../../stores';
import { wholeList, type ListSort } from '../../types/listView';

const choices: { choice: ListSort; label: string }[] = [
  { choice: 'newest', label: 'Newest first' },
  { choice: 'oldest', label: 'Oldest first' },
  { choice: 'shortest', label: 'Shortest first' },
];

export function SortButton(): ReactNode {
  const chosen = useDisplayStore(({ sort }) => sort);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <IconButton
        icon="sort"
        label={`Sort, ${choices.find(({ choice }) => choice === chosen)?.label}`}
        selected={chosen !== wholeList.sort}
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        title="Sort"
        subtitle="Articles play in the order shown"
        visible={choosing}
        onClose={() => setChoosing(false)}
        choices={choices}
        chosen={chosen}
        onChoose={(sort) => useDisplayStore.setState({ sort })}
      />
    </>
  );
}
