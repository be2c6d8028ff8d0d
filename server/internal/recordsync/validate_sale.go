package recordsync

import (
	"cmp"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"awning/server/internal/contract"
)

const (
	maxSaleLines         = 99
	maxLineQuantity      = 9999
	maxDescriptionLength = 120
	maxUTCOffsetMinutes  = 24 * 60
)

func validateSale(sale *saleAggregate, limits amountLimits) error {
	err := cmp.Or(
		checkIdentityFields(sale.ID, sale.CreatedAt, sale.UpdatedAt),
		checkTimestamp("soldAt", sale.SoldAt),
		checkInteger("utcOffsetMinutes", sale.UtcOffsetMinutes, -maxUTCOffsetMinutes, maxUTCOffsetMinutes),
		checkInteger("cashMinor", sale.CashMinor, 0, limits.maxAmount),
		checkInteger("cardMinor", sale.CardMinor, 0, limits.maxAmount),
		checkInteger("discountMinor", sale.DiscountMinor, 0, maxSafeInteger),
		checkInteger("totalMinor", sale.TotalMinor, 0, limits.maxAmount),
		// A 100% rate plus the fixed fee.
		checkInteger("cardFeeMinor", sale.CardFeeMinor, 0, limits.maxAmount+limits.maxPrice),
		checkRule(len(sale.lines) >= 1 && len(sale.lines) <= maxSaleLines, "a sale must have 1 to 99 lines"),
		checkSaleChildren(sale),
	)
	if err != nil {
		return err
	}
	// The checks below dereference fields that are now known to be present.
	return cmp.Or(checkSaleTotal(sale), checkPaymentSplit(sale), checkStockBalance(sale))
}

func checkSaleChildren(sale *saleAggregate) error {
	lineIDs := map[uuid.UUID]bool{}
	for _, line := range sale.lines {
		err := cmp.Or(
			checkID("id", line.ID),
			checkRule(!lineIDs[line.ID], "id must be unique"),
			checkInteger("lineIndex", line.LineIndex, 0, maxSafeInteger),
			checkOptionalText("description", line.Description, maxDescriptionLength),
			checkInteger("qty", line.Qty, 1, maxLineQuantity),
			checkInteger("unitPriceMinor", line.UnitPriceMinor, 0, maxLinePriceMinor),
			checkInteger("unitCostMinor", line.UnitCostMinor, 0, maxLinePriceMinor),
		)
		if err != nil {
			return fmt.Errorf("sale line: %w", err)
		}
		lineIDs[line.ID] = true
	}

	moveIDs := map[uuid.UUID]bool{}
	for _, move := range sale.moves {
		err := cmp.Or(
			checkMoveFields(move),
			checkRule(!moveIDs[move.ID], "id must be unique"),
			checkInteger("delta", move.Delta, -maxSaleLines*maxLineQuantity, maxSaleLines*maxLineQuantity),
			checkRule(move.Reason == contract.StockMoveReasonSale || move.Reason == contract.StockMoveReasonSaleEdit,
				"reason must be sale or sale_edit when refId is set"),
		)
		if err != nil {
			return fmt.Errorf("stock move: %w", err)
		}
		moveIDs[move.ID] = true
	}
	return nil
}

func checkSaleTotal(sale *saleAggregate) error {
	var subtotal int64
	for _, line := range sale.lines {
		subtotal += *line.Qty * *line.UnitPriceMinor
	}
	return checkRule(*sale.TotalMinor == subtotal-*sale.DiscountMinor,
		"totalMinor must equal the sum of the lines minus discountMinor")
}

func checkPaymentSplit(sale *saleAggregate) error {
	cash, card := *sale.CashMinor, *sale.CardMinor
	if cash+card != *sale.TotalMinor {
		return errors.New("cashMinor plus cardMinor must equal totalMinor")
	}
	switch sale.Method {
	case contract.SaleMethodCash:
		return checkRule(card == 0, "cardMinor must be 0 when method is cash")
	case contract.SaleMethodCard:
		return checkRule(cash == 0, "cashMinor must be 0 when method is card")
	case contract.SaleMethodMixed:
		return checkRule(cash > 0 && card > 0, "cashMinor and cardMinor must be positive when method is mixed")
	default:
		return errors.New("method must be cash, card or mixed")
	}
}

func checkStockBalance(sale *saleAggregate) error {
	balances := map[uuid.UUID]int64{}
	for _, move := range sale.moves {
		balances[move.ProductID] += *move.Delta
	}
	for _, line := range sale.lines {
		if line.ProductID != nil && sale.DeletedAt == nil {
			balances[*line.ProductID] += *line.Qty
		}
	}
	for _, balance := range balances {
		if balance != 0 {
			return errors.New("each product's moves must add up to minus its quantity, or to 0 in a deleted sale")
		}
	}
	return nil
}
