import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { LongListProps } from './interfaces';
import { FormScrollView } from './keyboard';

export function LongList<T>({
  items,
  keyOf,
  row,
  header,
  footer,
  style,
  first,
}: LongListProps<T>): ReactElement {
  return (
    <FlatList
      windowSize={5}
      renderScrollComponent={(props) => <FormScrollView {...props} />}
      initialNumToRender={first}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => row(item, index)}
      contentContainerStyle={style}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
