import {Children} from 'react';
import {View} from 'react-native';
import CardSegment from './CardSegment';

/** A card with a divider between its children. */
export default function RowCard({children}) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}
