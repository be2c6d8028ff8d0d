const COLLECTIONS = {
  product: 'products',
  event: 'events',
  sale: 'sales',
  expense: 'expenses',
  stockMove: 'stockMoves',
};

function listEntries(page) {
  return Object.entries(COLLECTIONS).flatMap(([recordType, collection]) =>
    page[collection]
      .filter(record => !record.refId)
      .map(record => ({
        recordType,
        record,
        lines: page.saleLines.filter(line => line.saleId === record.id),
        moves: page.stockMoves.filter(move => move.refId === record.id),
      })),
  );
}

/** The records of one account in the in-memory server. The newest `updatedAt` wins. */
export function createMemoryAccount() {
  const entries = new Map();
  let user = null;
  let sequence = 0;

  // The map stays in `sequence` order.
  function storeEntry(entry) {
    sequence += 1;
    entries.delete(entry.record.id);
    entries.set(entry.record.id, {...entry, sequence});
  }

  function acceptsCurrency({currency, updatedAt}) {
    const hasSale = [...entries.values()].some(
      entry => entry.recordType === 'sale',
    );
    return (
      !user ||
      currency === user.currency ||
      (!hasSale && updatedAt > user.updatedAt)
    );
  }

  function push(page) {
    if (!user || page.user.updatedAt > user.updatedAt) {
      user = page.user;
      sequence += 1;
    }
    const pushedEntries = listEntries(page);
    for (const entry of pushedEntries) {
      const stored = entries.get(entry.record.id);
      if (!stored || entry.record.updatedAt > stored.record.updatedAt) {
        storeEntry(entry);
      } else if (stored.isTombstone) {
        storeEntry(stored);
      }
    }
    return {
      acceptedIds: pushedEntries.map(({record}) => record.id),
      rejectedRecords: [],
    };
  }

  function pull(since, pageSize) {
    const changes = [...entries.values()].filter(
      entry => entry.sequence > Number(since ?? 0),
    );
    const hasMore = changes.length > pageSize;
    const page = {user, hasMore, tombstones: [], saleLines: []};
    page.syncedAt = String(hasMore ? changes[pageSize - 1].sequence : sequence);
    Object.values(COLLECTIONS).forEach(collection => (page[collection] = []));
    for (const {recordType, record, lines, moves, isTombstone} of changes.slice(
      0,
      pageSize,
    )) {
      if (isTombstone) {
        page.tombstones.push({
          recordType,
          id: record.id,
          updatedAt: record.updatedAt,
        });
      } else {
        page[COLLECTIONS[recordType]].push(record);
        page.saleLines.push(...lines);
      }
      page.stockMoves.push(...moves);
    }
    return page;
  }

  /** Replaces every deleted record that is not in use with a tombstone, as after 30 days. */
  function purge() {
    const usedIds = new Set(
      [...entries.values()]
        .filter(({record}) => !record.deletedAt)
        .flatMap(({record, lines}) => [
          record.eventId,
          ...lines.map(line => line.productId),
        ]),
    );
    for (const entry of entries.values()) {
      entry.isTombstone =
        Boolean(entry.record.deletedAt) &&
        (entry.isTombstone || !usedIds.has(entry.record.id));
    }
  }

  return {
    getCurrency: () => user?.currency ?? null,
    acceptsCurrency,
    push,
    pull,
    purge,
  };
}
