package recordsync

import (
	"cmp"
	"errors"

	"github.com/google/uuid"

	"awning/server/internal/contract"
)

var (
	errDuplicateID = errors.New("id appears more than once in the push")
	errMissingSale = errors.New("the push has lines or moves of this sale, but not the sale")
)

// Push is a request whose valid root records are ready to store.
type Push struct {
	user       contract.User
	products   []contract.Product
	events     []contract.Event
	sales      []*saleAggregate
	expenses   []contract.Expense
	stockMoves []contract.StockMove
	response   contract.PushResponse
}

// saleAggregate is a sale with the lines and moves that win or lose with it.
type saleAggregate struct {
	contract.Sale
	lines []contract.SaleLine
	moves []contract.StockMove
}

// ParsePush decodes and validates a push body. It returns an error only if the whole request is
// invalid; an invalid record is left out and reported in the response.
func ParsePush(content []byte) (*Push, error) {
	body, user, err := decodePushBody(content)
	if err != nil {
		return nil, err
	}
	results := newValidationResults()
	for _, malformed := range [][]malformedRecord{
		body.Products.malformed, body.Events.malformed, body.Sales.malformed,
		body.SaleLines.malformed, body.Expenses.malformed, body.StockMoves.malformed,
	} {
		for _, record := range malformed {
			results.reject(cmp.Or(record.saleID, record.id), record.err)
		}
	}

	sales, rootMoves := groupSales(body, results)
	limits := getAmountLimits(user.Currency)
	for _, product := range body.Products.records {
		results.add(product.ID, validateProduct(product, limits))
	}
	for _, event := range body.Events.records {
		results.add(event.ID, validateEvent(event, limits))
	}
	for _, sale := range sales {
		results.add(sale.ID, validateSale(sale, limits))
	}
	for _, expense := range body.Expenses.records {
		results.add(expense.ID, validateExpense(expense, limits))
	}
	for _, move := range rootMoves {
		results.add(move.ID, validateRootMove(move))
	}

	push := &Push{user: user}
	push.products = filterAccepted(results, body.Products.records, func(product contract.Product) uuid.UUID { return product.ID })
	push.events = filterAccepted(results, body.Events.records, func(event contract.Event) uuid.UUID { return event.ID })
	push.sales = filterAccepted(results, sales, func(sale *saleAggregate) uuid.UUID { return sale.ID })
	push.expenses = filterAccepted(results, body.Expenses.records, func(expense contract.Expense) uuid.UUID { return expense.ID })
	push.stockMoves = filterAccepted(results, rootMoves, func(move contract.StockMove) uuid.UUID { return move.ID })
	push.response = results.response
	return push, nil
}

// groupSales attaches lines and moves to their sales, and returns the moves that are root records.
func groupSales(body *pushBody, results *validationResults) (sales []*saleAggregate, rootMoves []contract.StockMove) {
	salesByID := make(map[uuid.UUID]*saleAggregate, len(body.Sales.records))
	for _, record := range body.Sales.records {
		sale := &saleAggregate{Sale: record}
		sales = append(sales, sale)
		salesByID[sale.ID] = sale
	}
	for _, line := range body.SaleLines.records {
		if sale, ok := salesByID[line.SaleID]; ok {
			sale.lines = append(sale.lines, line)
		} else {
			results.reject(line.SaleID.String(), errMissingSale)
		}
	}
	for _, move := range body.StockMoves.records {
		if move.RefID == nil {
			rootMoves = append(rootMoves, move)
		} else if sale, ok := salesByID[*move.RefID]; ok {
			sale.moves = append(sale.moves, move)
		} else {
			results.reject(move.RefID.String(), errMissingSale)
		}
	}
	return sales, rootMoves
}

// validationResults reports each root id once: as accepted, or with its first error.
type validationResults struct {
	seenIDs     map[uuid.UUID]bool
	rejectedIDs map[string]bool
	response    contract.PushResponse
}

func newValidationResults() *validationResults {
	return &validationResults{seenIDs: map[uuid.UUID]bool{}, rejectedIDs: map[string]bool{}}
}

func (results *validationResults) add(id uuid.UUID, err error) {
	if results.seenIDs[id] {
		err = errDuplicateID
	}
	results.seenIDs[id] = true
	if err != nil {
		results.reject(id.String(), err)
	}
}

func (results *validationResults) reject(id string, err error) {
	if !results.rejectedIDs[id] {
		results.rejectedIDs[id] = true
		results.response.RejectedRecords = append(results.response.RejectedRecords,
			contract.RejectedRecord{ID: id, Reason: err.Error()})
	}
}

// filterAccepted returns the records that were not rejected, and lists their ids in the response.
func filterAccepted[T any](results *validationResults, records []T, getID func(T) uuid.UUID) []T {
	var accepted []T
	for _, record := range records {
		if id := getID(record); !results.rejectedIDs[id.String()] {
			accepted = append(accepted, record)
			results.response.AcceptedIds = append(results.response.AcceptedIds, id)
		}
	}
	return accepted
}
