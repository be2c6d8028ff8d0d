package recordsync

import (
	"cmp"
	"errors"
	"regexp"

	"awning/server/internal/contract"
)

// Each validator returns the record's first error. A rule looks at one root record only, so a
// merge of two phones' edits can never make a record invalid.

const (
	maxBasisPoints     = 10_000
	maxCategoryLength  = 40
	maxIconNameLength  = 60
	maxLocationLength  = 120
	maxNoteLength      = 1000
	maxRestockQuantity = 9999
	maxCountedQuantity = 999_999
)

var currencyPattern = regexp.MustCompile(`^[A-Z]{3}$`)

func validateUser(user contract.User) error {
	return cmp.Or(
		checkRule(currencyPattern.MatchString(user.Currency), "currency must be an ISO 4217 code"),
		checkInteger("cardFeeBasisPoints", user.CardFeeBasisPoints, 0, maxBasisPoints),
		checkInteger("cardFeeFixedMinor", user.CardFeeFixedMinor, 0, getAmountLimits(user.Currency).maxPrice),
		checkTimestamp("updatedAt", user.UpdatedAt),
	)
}

func validateProduct(product contract.Product, limits amountLimits) error {
	return cmp.Or(
		checkIdentityFields(product.ID, product.CreatedAt, product.UpdatedAt),
		checkName(product.Name),
		checkInteger("priceMinor", product.PriceMinor, 0, limits.maxPrice),
		checkInteger("unitCostMinor", product.UnitCostMinor, 0, limits.maxPrice),
		checkInteger("lowStockAt", product.LowStockAt, 0, maxSafeInteger),
		checkOptionalText("category", product.Category, maxCategoryLength),
		checkOptionalText("iconName", product.IconName, maxIconNameLength),
		checkPresent("active", product.Active != nil),
		checkPresent("archived", product.Archived != nil),
		checkPresent("trackStock", product.TrackStock != nil),
	)
}

func validateEvent(event contract.Event, limits amountLimits) error {
	return cmp.Or(
		checkIdentityFields(event.ID, event.CreatedAt, event.UpdatedAt),
		checkName(event.Name),
		checkOptionalDate("date", &event.Date),
		checkOptionalDate("endDate", event.EndDate),
		checkOptionalText("location", event.Location, maxLocationLength),
		checkOptionalText("notes", event.Notes, maxNoteLength),
		checkRule(event.Status.Valid(), "status must be planned, active or ended"),
		checkOptionalInteger("openingCashMinor", event.OpeningCashMinor, 0, limits.maxAmount),
		checkOptionalInteger("paidOutCashMinor", event.PaidOutCashMinor, 0, limits.maxAmount),
		checkOptionalInteger("countedCashMinor", event.CountedCashMinor, 0, limits.maxAmount),
	)
}

func validateExpense(expense contract.Expense, limits amountLimits) error {
	return cmp.Or(
		checkIdentityFields(expense.ID, expense.CreatedAt, expense.UpdatedAt),
		checkInteger("amountMinor", expense.AmountMinor, 1, limits.maxAmount),
		checkRule(expense.Category.Valid(), "category must be booth_fee, materials, supplies, travel or other"),
		checkOptionalDate("date", &expense.Date),
		checkOptionalText("note", expense.Note, maxNoteLength),
		checkPresent("includedInUnitCost", expense.IncludedInUnitCost != nil),
	)
}

func validateRootMove(move contract.StockMove) error {
	if err := checkMoveFields(move); err != nil {
		return err
	}
	switch move.Reason {
	case contract.StockMoveReasonRestock:
		return checkInteger("delta", move.Delta, 1, maxRestockQuantity)
	case contract.StockMoveReasonAdjust:
		return checkInteger("countedQuantity", move.CountedQuantity, -maxCountedQuantity, maxCountedQuantity)
	default:
		return errors.New("reason must be restock or adjust when refId is null")
	}
}

func checkMoveFields(move contract.StockMove) error {
	return cmp.Or(
		checkIdentityFields(move.ID, move.CreatedAt, move.UpdatedAt),
		checkID("productId", move.ProductID),
		checkInteger("delta", move.Delta, -maxSafeInteger, maxSafeInteger),
		checkRule(move.CountedQuantity == nil || move.Reason == contract.StockMoveReasonAdjust,
			"countedQuantity must be null unless reason is adjust"),
	)
}
