package recordsync

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"awning/server/internal/contract"
)

// writePlan decides which pushed records win and queues one statement per table. The values of a
// row are listed in the column order of its file in sql/.
type writePlan struct {
	batch        pgx.Batch
	userID       uuid.UUID
	stored       *storedState
	lastSyncedAt time.Time

	replacedTombstones columnArrays
	resentTombstones   columnArrays
}

// columnArrays holds rows as one array per column, which is the form that unnest takes.
type columnArrays [][]any

func (columns *columnArrays) appendRow(values ...any) {
	if *columns == nil {
		*columns = make(columnArrays, len(values))
	}
	for index, value := range values {
		(*columns)[index] = append((*columns)[index], value)
	}
}

// toNullUUID avoids pgx's slow path for *uuid.UUID, which goes through text.
func toNullUUID(id *uuid.UUID) uuid.NullUUID {
	if id == nil {
		return uuid.NullUUID{}
	}
	return uuid.NullUUID{UUID: *id, Valid: true}
}

func planWrites(userID uuid.UUID, stored *storedState, push *Push) *writePlan {
	plan := &writePlan{userID: userID, stored: stored}
	plan.queueUser(push.user)
	plan.queueProducts(push.products)
	plan.queueEvents(push.events)
	plan.queueSales(push.sales)
	plan.queueExpenses(push.expenses)
	plan.queueStockMoves(push.stockMoves)
	plan.queueRows(deleteTombstonesSQL, plan.replacedTombstones)
	plan.queueRows(resendTombstonesSQL, plan.resentTombstones)
	if plan.hasChanges() {
		plan.batch.Queue(updateCursorSQL, userID, plan.lastSyncedAt)
	}
	return plan
}

func (plan *writePlan) hasChanges() bool {
	return !plan.lastSyncedAt.IsZero()
}

func (plan *writePlan) allocateSyncedAt() time.Time {
	if plan.hasChanges() {
		plan.lastSyncedAt = plan.lastSyncedAt.Add(time.Microsecond)
	} else {
		plan.lastSyncedAt = plan.stored.nextSyncedAt
	}
	return plan.lastSyncedAt
}

// resolveConflict reports whether the pushed record wins. A tombstone that loses is removed; one
// that wins gets a new synced_at, so that the sender's next pull returns it.
func (plan *writePlan) resolveConflict(recordType string, id uuid.UUID, updatedAt contract.Instant) bool {
	version, isStored := plan.stored.versions[recordKey{recordType, id}]
	isWinner := !isStored || updatedAt.Time().After(version.updatedAt)
	switch {
	case version.isTombstone && isWinner:
		plan.replacedTombstones.appendRow(id, recordType)
	case version.isTombstone:
		plan.resentTombstones.appendRow(id, recordType, plan.allocateSyncedAt())
	}
	return isWinner
}

func (plan *writePlan) queueRows(statement string, columns columnArrays) {
	if columns == nil {
		return
	}
	arguments := []any{plan.userID}
	for _, column := range columns {
		arguments = append(arguments, column)
	}
	plan.batch.Queue(statement, arguments...)
}

func (plan *writePlan) queueUser(user contract.User) {
	if plan.stored.isUserOlderThan(user) {
		plan.allocateSyncedAt()
		plan.batch.Queue(updateUserSQL, plan.userID, user.Currency, user.CardFeeBasisPoints, user.CardFeeFixedMinor, user.UpdatedAt)
	}
}

func (plan *writePlan) queueProducts(products []contract.Product) {
	var rows columnArrays
	for _, product := range products {
		if plan.resolveConflict(productType, product.ID, product.UpdatedAt) {
			rows.appendRow(product.ID, product.Name, product.PriceMinor, product.UnitCostMinor, product.LowStockAt,
				product.Category, product.Active, product.Archived, product.TrackStock, product.IconName, toNullUUID(product.PhotoID),
				product.CreatedAt, product.UpdatedAt, product.DeletedAt, plan.allocateSyncedAt())
		}
	}
	plan.queueRows(upsertProductsSQL, rows)
}

func (plan *writePlan) queueEvents(events []contract.Event) {
	var rows columnArrays
	for _, event := range events {
		if plan.resolveConflict(eventType, event.ID, event.UpdatedAt) {
			rows.appendRow(event.ID, event.Name, event.Date, event.EndDate, event.Location, string(event.Status), event.Notes,
				event.StartedAt, event.EndedAt, event.OpeningCashMinor, event.PaidOutCashMinor, event.CountedCashMinor,
				event.CreatedAt, event.UpdatedAt, event.DeletedAt, plan.allocateSyncedAt())
		}
	}
	plan.queueRows(upsertEventsSQL, rows)
}

func (plan *writePlan) queueSales(sales []*saleAggregate) {
	var replacedIDs, saleRows, lineRows, moveRows columnArrays
	for _, sale := range sales {
		if !plan.resolveConflict(saleType, sale.ID, sale.UpdatedAt) {
			continue
		}
		if _, isStored := plan.stored.versions[recordKey{saleType, sale.ID}]; isStored {
			replacedIDs.appendRow(sale.ID)
		}
		saleRows.appendRow(sale.ID, toNullUUID(sale.EventID), sale.SoldAt, sale.UtcOffsetMinutes, string(sale.Method),
			sale.CashMinor, sale.CardMinor, sale.DiscountMinor, sale.TotalMinor, sale.CardFeeMinor, len(sale.lines)+len(sale.moves),
			sale.CreatedAt, sale.UpdatedAt, sale.DeletedAt, plan.allocateSyncedAt())
		for _, line := range sale.lines {
			lineRows.appendRow(sale.ID, line.ID, line.LineIndex, toNullUUID(line.ProductID), line.Description,
				line.Qty, line.UnitPriceMinor, line.UnitCostMinor)
		}
		for _, move := range sale.moves {
			moveRows.appendRow(sale.ID, move.ID, move.ProductID, move.Delta, string(move.Reason), move.CreatedAt, move.UpdatedAt)
		}
	}
	plan.queueRows(deleteSaleChildrenSQL, replacedIDs)
	plan.queueRows(upsertSalesSQL, saleRows)
	plan.queueRows(insertSaleLinesSQL, lineRows)
	plan.queueRows(insertSaleStockMovesSQL, moveRows)
}

func (plan *writePlan) queueExpenses(expenses []contract.Expense) {
	var rows columnArrays
	for _, expense := range expenses {
		if plan.resolveConflict(expenseType, expense.ID, expense.UpdatedAt) {
			rows.appendRow(expense.ID, expense.AmountMinor, string(expense.Category), expense.Date, toNullUUID(expense.EventID),
				expense.Note, expense.IncludedInUnitCost, toNullUUID(expense.PhotoID),
				expense.CreatedAt, expense.UpdatedAt, expense.DeletedAt, plan.allocateSyncedAt())
		}
	}
	plan.queueRows(upsertExpensesSQL, rows)
}

func (plan *writePlan) queueStockMoves(moves []contract.StockMove) {
	var rows columnArrays
	for _, move := range moves {
		if plan.resolveConflict(stockMoveType, move.ID, move.UpdatedAt) {
			rows.appendRow(move.ID, move.ProductID, move.Delta, string(move.Reason), move.CountedQuantity,
				move.CreatedAt, move.UpdatedAt, plan.allocateSyncedAt())
		}
	}
	plan.queueRows(upsertStockMovesSQL, rows)
}
