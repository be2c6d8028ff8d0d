package apitest

import (
	"maps"

	"github.com/google/uuid"
)

// Three record timestamps in ascending order. Factories use Morning.
const (
	Morning = "2026-06-13T09:00:00.000Z"
	Noon    = "2026-06-13T12:00:00.000Z"
	Evening = "2026-06-13T18:00:00.000Z"
)

// Record is a JSON object. Tests use it instead of the generated types, so that they see exactly
// what is on the wire and can send what those types cannot hold.
type Record map[string]any

// Records holds the collections of a push or a pull.
type Records struct {
	User       Record   `json:"user"`
	Products   []Record `json:"products"`
	Events     []Record `json:"events"`
	Sales      []Record `json:"sales"`
	SaleLines  []Record `json:"saleLines"`
	Expenses   []Record `json:"expenses"`
	StockMoves []Record `json:"stockMoves"`
}

// NewID returns a new record id.
func NewID() string {
	return uuid.Must(uuid.NewV7()).String()
}

// ListIDs returns the records' ids in order.
func ListIDs(records []Record) []string {
	ids := []string{}
	for _, record := range records {
		ids = append(ids, record["id"].(string))
	}
	return ids
}

// NewPushBody merges the parts into one request. The user is NewUser's unless a part has one.
func NewPushBody(parts ...Records) Record {
	merged := NewUser(nil)
	for _, part := range parts {
		if part.User != nil {
			merged.User = part.User
		}
		merged.Products = append(merged.Products, part.Products...)
		merged.Events = append(merged.Events, part.Events...)
		merged.Sales = append(merged.Sales, part.Sales...)
		merged.SaleLines = append(merged.SaleLines, part.SaleLines...)
		merged.Expenses = append(merged.Expenses, part.Expenses...)
		merged.StockMoves = append(merged.StockMoves, part.StockMoves...)
	}
	return Record{
		"schemaVersion": 1,
		"user":          merged.User,
		"products":      append([]Record{}, merged.Products...),
		"events":        append([]Record{}, merged.Events...),
		"sales":         append([]Record{}, merged.Sales...),
		"saleLines":     append([]Record{}, merged.SaleLines...),
		"expenses":      append([]Record{}, merged.Expenses...),
		"stockMoves":    append([]Record{}, merged.StockMoves...),
	}
}

// Repeat returns count results of newRecords.
func Repeat(count int, newRecords func(Record) Records, overrides Record) []Records {
	parts := make([]Records, count)
	for index := range parts {
		parts[index] = newRecords(overrides)
	}
	return parts
}

// NewUser returns a new phone's default settings.
func NewUser(overrides Record) Records {
	return Records{User: merge(Record{
		"currency": "USD", "cardFeeBasisPoints": 0, "cardFeeFixedMinor": 0, "updatedAt": "1970-01-01T00:00:00.000Z",
	}, overrides)}
}

// NewProduct returns a valid product.
func NewProduct(overrides Record) Records {
	return Records{Products: newRoot(Record{
		"name": "Honey jar", "priceMinor": 800, "unitCostMinor": 300, "lowStockAt": 3, "category": nil,
		"active": true, "archived": false, "trackStock": true, "iconName": nil, "photoId": nil,
	}, overrides)}
}

// NewEvent returns a valid event.
func NewEvent(overrides Record) Records {
	return Records{Events: newRoot(Record{
		"name": "June market", "date": "2026-06-13", "endDate": nil, "location": nil, "status": "planned", "notes": nil,
		"startedAt": nil, "endedAt": nil, "openingCashMinor": nil, "paidOutCashMinor": nil, "countedCashMinor": nil,
	}, overrides)}
}

// NewExpense returns a valid expense.
func NewExpense(overrides Record) Records {
	return Records{Expenses: newRoot(Record{
		"amountMinor": 3000, "category": "travel", "date": "2026-06-13", "eventId": nil, "note": nil,
		"includedInUnitCost": false, "photoId": nil,
	}, overrides)}
}

// NewStockMove returns a valid restock.
func NewStockMove(overrides Record) Records {
	return Records{StockMoves: []Record{merge(Record{
		"id": NewID(), "productId": NewID(), "delta": 5, "reason": "restock", "refId": nil, "countedQuantity": nil,
		"createdAt": Morning, "updatedAt": Morning,
	}, overrides)}}
}

// NewSale returns a valid cash sale of two units at 8.00, with its line and moves.
func NewSale(overrides Record) Records {
	return NewSaleOf(NewID(), overrides)
}

// NewSaleOf is NewSale for a given product. A deleted sale gets the move that restores the stock.
func NewSaleOf(productID string, overrides Record) Records {
	sales := newRoot(Record{
		"eventId": nil, "soldAt": Morning, "utcOffsetMinutes": -420, "method": "cash",
		"cashMinor": 1600, "cardMinor": 0, "discountMinor": 0, "totalMinor": 1600, "cardFeeMinor": 0,
	}, overrides)
	saleID := sales[0]["id"]
	moves := NewStockMove(Record{"productId": productID, "delta": -2, "reason": "sale", "refId": saleID}).StockMoves
	if sales[0]["deletedAt"] != nil {
		moves = append(moves, merge(moves[0], Record{"id": NewID(), "delta": 2, "reason": "sale_edit"}))
	}
	line := NewSaleLine(Record{"saleId": saleID, "productId": productID, "qty": 2, "unitPriceMinor": 800, "unitCostMinor": 300})
	return Records{Sales: sales, SaleLines: line.SaleLines, StockMoves: moves}
}

// NewSaleLine returns a free custom line, which leaves its sale's total and stock valid.
func NewSaleLine(overrides Record) Records {
	return Records{SaleLines: []Record{merge(Record{
		"id": NewID(), "saleId": NewID(), "lineIndex": 0, "productId": nil, "description": nil,
		"qty": 1, "unitPriceMinor": 0, "unitCostMinor": 0,
	}, overrides)}}
}

func newRoot(fields, overrides Record) []Record {
	return []Record{merge(Record{"id": NewID(), "createdAt": Morning, "updatedAt": Morning, "deletedAt": nil}, fields, overrides)}
}

func merge(records ...Record) Record {
	merged := Record{}
	for _, record := range records {
		maps.Copy(merged, record)
	}
	return merged
}
