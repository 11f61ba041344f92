import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components';

interface LibraryListProps<Item> {
  items: readonly Item[];
  idOf: (item: Item) => string;
  Row: (props: { item: Item }) => ReactElement;
}

// Otherwise a row that Undo puts back at the top would arrive out of sight.
const SHOW_NEW_ROWS = { disabled: true };

export function LibraryList<Item>({ items, idOf, Row }: LibraryListProps<Item>): ReactElement {
  if (items.length === 0)
    return <EmptyState icon="bookmark" title="Save stories or tap words to build your library." />;
  return (
    <FlashList
      data={items}
      keyExtractor={idOf}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      // The key stops a recycled row from arriving already swiped open.
      renderItem={({ item }) => <Row key={idOf(item)} item={item} />}
    />
  );
}
