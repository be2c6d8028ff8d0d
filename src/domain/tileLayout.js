const MIN_TILE_WIDTH = 110;
const MIN_WIDE_TILE_WIDTH = 160;
const MIN_TABLET_GRID_WIDTH = 600;
const LONG_NAME_LENGTH = 30;
const LONG_NAME_SHARE = 0.25;

/** Tiles are wider on a tablet, for large text, and for a catalog whose names differ only near their long ends. */
export function getTileColumnCount(products, gridWidth, fontScale) {
  const longNameCount = products.filter(
    ({name}) => name.length > LONG_NAME_LENGTH,
  ).length;
  const hasLongNames = longNameCount > products.length * LONG_NAME_SHARE;
  const isWide = hasLongNames || gridWidth >= MIN_TABLET_GRID_WIDTH;
  const tileWidth = (isWide ? MIN_WIDE_TILE_WIDTH : MIN_TILE_WIDTH) * fontScale;
  return Math.max(2, Math.floor(gridWidth / tileWidth));
}
