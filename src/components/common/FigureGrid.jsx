import {useWindowDimensions} from 'react-native';
import FigureRow from './FigureRow';

// Below this width, or past this length, three columns wrap their labels or make values too small.
const MIN_THREE_COLUMN_WIDTH = 360;
const MAX_THREE_COLUMN_VALUE_LENGTH = 12;

/** Rows of three figures, or of two when three would be hard to read. `figures` holds each one's props. */
export default function FigureGrid({figures}) {
  const {width, fontScale} = useWindowDimensions();
  const fitsThreeColumns =
    width / fontScale >= MIN_THREE_COLUMN_WIDTH &&
    figures.every(({value}) => value.length <= MAX_THREE_COLUMN_VALUE_LENGTH);
  const columnCount = fitsThreeColumns ? 3 : 2;

  return Array.from(
    {length: Math.ceil(figures.length / columnCount)},
    (_, rowIndex) => (
      <FigureRow
        key={rowIndex}
        figures={figures.slice(
          rowIndex * columnCount,
          (rowIndex + 1) * columnCount,
        )}
      />
    ),
  );
}
