import { useRef, type ReactElement } from 'react';
import { EmptyState, List } from '../../components';
import { LastRemoval } from './SwipeRow';

interface LibraryListProps<Item> {
  items: readonly Item[];
  idOf: (item: Item) => string;
  Row: (props: { item: Item }) => ReactElement;
}

export function LibraryList<Item>({ items, idOf, Row }: LibraryListProps<Item>): ReactElement {
  const lastRemoval = useRef(-Infinity);
  if (items.length === 0)
    return <EmptyState icon="bookmark" title="Save stories or tap words to build your library." />;
  return (
    <LastRemoval value={lastRemoval}>
      <List
        data={items}
        keyExtractor={idOf}
        // The key stops a recycled row from arriving already swiped open.
        renderItem={({ item }) => <Row key={idOf(item)} item={item} />}
      />
    </LastRemoval>
  );
}
