import { useRef, type ReactNode } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { pageContent } from "./PageFrame";
import { SwipeRow } from "./SwipeRow";

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  "data" | "ListHeaderComponent" | "ListFooterComponent" | "onEndReached"
>;

interface Props<Item> extends ListProps<Item> {
  renderRow: (item: Item) => ReactNode;
  /** Tells one row's Edit and Delete buttons from another's. */
  nameOf: (item: Item) => string;
  onEdit: (item: Item) => void;
  onDelete: (item: Item) => void;
}

/** A virtualised list of rows that can be edited and deleted, with one swiped open at a time. */
export function SwipeList<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { renderRow, nameOf, onEdit, onDelete, ...list } = props;
  const swipedRow = useRef<SwipeableMethods | null>(null);

  function closeOthers(row: SwipeableMethods | null): void {
    if (swipedRow.current !== row) swipedRow.current?.close();
    swipedRow.current = row;
  }

  return (
    <GestureHandlerRootView>
      <FlatList
        {...list}
        contentContainerStyle={pageContent}
        windowSize={5}
        renderItem={({ item }) => (
          <SwipeRow
            name={nameOf(item)}
            onOpen={closeOthers}
            onEdit={() => onEdit(item)}
            onDelete={() => onDelete(item)}
          >
            {renderRow(item)}
          </SwipeRow>
        )}
      />
    </GestureHandlerRootView>
  );
}
