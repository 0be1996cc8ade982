import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutter } from './Screen';
import { themedStyles } from './styles';
import { radius, space } from './theme';

interface CardListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list, above the card. */
  header?: ReactElement;
  /** A table's column names, as the card's first row. */
  captions?: ReactElement | null;
  empty: ReactElement;
  footer?: ReactElement;
}

/** A long list that looks like one card, and draws only the rows near the view. */
export function CardList<Item>({
  items,
  keyOf,
  renderItem,
  header,
  captions,
  empty,
  footer,
}: CardListProps<Item>) {
  const styles = useStyles();
  const gutter = useGutter();
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      initialNumToRender={12}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[gutter, { paddingTop: space.xs, paddingBottom }]}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      ListFooterComponentStyle={{ marginTop: space.sm, alignItems: 'center' }}
      ListHeaderComponent={
        <>
          {header}
          {captions && items.length > 0 && <View style={[styles.row, styles.first]}>{captions}</View>}
        </>
      }
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && !captions && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {renderItem(item)}
        </View>
      )}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
