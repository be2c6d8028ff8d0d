/** Events whose names have the same key are one market. Case and spacing are ignored. */
export function getMarketKey(name) {
  return name.normalize('NFC').replace(/\s+/g, '').toLowerCase();
}
