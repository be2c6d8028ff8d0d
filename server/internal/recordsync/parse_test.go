package recordsync_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/server/internal/apitest"
	"awning/server/internal/contract"
	"awning/server/internal/recordsync"
)

type record = apitest.Record

func parsePush(t *testing.T, parts ...apitest.Records) contract.PushResponse {
	t.Helper()
	push, err := recordsync.ParsePush(apitest.EncodeJSON(apitest.NewPushBody(parts...)))
	require.NoError(t, err)
	return push.GetResponse()
}

func assertOnlyRejection(t *testing.T, expectedReason string, response contract.PushResponse) {
	t.Helper()
	assert.Empty(t, response.AcceptedIds)
	require.Len(t, response.RejectedRecords, 1)
	assert.Equal(t, expectedReason, response.RejectedRecords[0].Reason)
}

func newSaleWithLine(overrides record) apitest.Records {
	sale := apitest.NewSale(nil)
	maps.Copy(sale.SaleLines[0], overrides)
	return sale
}

func newSaleWithMove(overrides record) apitest.Records {
	sale := apitest.NewSale(nil)
	maps.Copy(sale.StockMoves[0], overrides)
	return sale
}

func newSaleWithLineCount(lineCount int) apitest.Records {
	sale := apitest.NewSale(record{"totalMinor": 0, "cashMinor": 0})
	sale.SaleLines, sale.StockMoves = nil, nil
	for range lineCount {
		sale.SaleLines = append(sale.SaleLines, apitest.NewSaleLine(record{"saleId": sale.Sales[0]["id"]}).SaleLines...)
	}
	return sale
}

var validRecords = map[string]apitest.Records{
	"name of 60 code points":       apitest.NewProduct(record{"name": strings.Repeat("🍯", 60)}),
	"name of 60 after trimming":    apitest.NewProduct(record{"name": "\uFEFF " + strings.Repeat("a", 60) + "\n"}),
	"price at the limit":           apitest.NewProduct(record{"priceMinor": 100_000_000}),
	"update before creation":       apitest.NewProduct(record{"createdAt": apitest.Evening}),
	"clock years ahead":            apitest.NewProduct(record{"updatedAt": "2099-01-01T00:00:00.000Z"}),
	"unknown field":                apitest.NewProduct(record{"stock": 10}),
	"leap day":                     apitest.NewEvent(record{"date": "2028-02-29"}),
	"booth fee without event":      apitest.NewExpense(record{"category": "booth_fee"}),
	"count that changes nothing":   apitest.NewStockMove(record{"reason": "adjust", "delta": 0, "countedQuantity": 0}),
	"negative count":               apitest.NewStockMove(record{"reason": "adjust", "delta": -1_999_998, "countedQuantity": -999_999}),
	"free card sale":               apitest.NewSale(record{"method": "card", "cashMinor": 0, "totalMinor": 0, "discountMinor": 1600}),
	"card fee above the total":     apitest.NewSale(record{"method": "card", "cashMinor": 0, "cardMinor": 1600, "cardFeeMinor": 2000}),
	"deleted sale, stock restored": apitest.NewSale(record{"deletedAt": apitest.Noon}),
	"sale of 99 custom lines":      newSaleWithLineCount(99),
}

// invalidRecords maps each rejection reason to a record that causes it.
var invalidRecords = map[string]apitest.Records{
	"id has the wrong type or format":           apitest.NewProduct(record{"id": "7"}),
	"id is required":                            apitest.NewProduct(record{"id": nil}),
	"updatedAt is required":                     apitest.NewProduct(record{"updatedAt": nil}),
	"createdAt has the wrong type or format":    apitest.NewProduct(record{"createdAt": "0000-01-01T00:00:00.000Z"}),
	"name is required":                          apitest.NewProduct(record{"name": " \t"}),
	"name must have at most 60 characters":      apitest.NewProduct(record{"name": strings.Repeat("a", 61)}),
	"priceMinor is required":                    apitest.NewProduct(record{"priceMinor": nil}),
	"priceMinor has the wrong type or format":   apitest.NewProduct(record{"priceMinor": 8.5}),
	"priceMinor must be from 0 to 100000000":    apitest.NewProduct(record{"priceMinor": 100_000_001}),
	"unitCostMinor must be from 0 to 100000000": apitest.NewProduct(record{"unitCostMinor": -1}),
	"active is required":                        apitest.NewProduct(record{"active": nil}),
	"category must have at most 40 characters":  apitest.NewProduct(record{"category": strings.Repeat("a", 41)}),
	"iconName must have at most 60 characters":  apitest.NewProduct(record{"iconName": strings.Repeat(" ", 1000)}),

	"date must be a date in the form YYYY-MM-DD":      apitest.NewEvent(record{"date": "2026-02-30"}),
	"endDate must be a date in the form YYYY-MM-DD":   apitest.NewEvent(record{"endDate": "0000-01-01"}),
	"status must be planned, active or ended":         apitest.NewEvent(record{"status": "open"}),
	"location must have at most 120 characters":       apitest.NewEvent(record{"location": strings.Repeat("a", 121)}),
	"notes must have at most 1000 characters":         apitest.NewEvent(record{"notes": strings.Repeat("a", 1001)}),
	"openingCashMinor must be from 0 to 100000000000": apitest.NewEvent(record{"openingCashMinor": -1}),

	"amountMinor must be from 1 to 100000000000":                       apitest.NewExpense(record{"amountMinor": 0}),
	"category must be booth_fee, materials, supplies, travel or other": apitest.NewExpense(record{"category": "food"}),
	"note must not contain U+0000":                                     apitest.NewExpense(record{"note": "\x00"}),

	"delta must be from 1 to 9999":                         apitest.NewStockMove(record{"delta": 10_000}),
	"countedQuantity is required":                          apitest.NewStockMove(record{"reason": "adjust"}),
	"countedQuantity must be null unless reason is adjust": apitest.NewStockMove(record{"countedQuantity": 5}),
	"reason must be restock or adjust when refId is null":  apitest.NewStockMove(record{"reason": "sale"}),

	"totalMinor must equal the sum of the lines minus discountMinor": apitest.NewSale(record{"discountMinor": 100}),
	"totalMinor must be from 0 to 100000000000":                      apitest.NewSale(record{"discountMinor": 1700, "totalMinor": -100}),
	"cashMinor plus cardMinor must equal totalMinor":                 apitest.NewSale(record{"cashMinor": 1500}),
	"cardMinor must be 0 when method is cash":                        apitest.NewSale(record{"cashMinor": 600, "cardMinor": 1000}),
	"cashMinor must be 0 when method is card":                        apitest.NewSale(record{"method": "card"}),
	"cashMinor and cardMinor must be positive when method is mixed":  apitest.NewSale(record{"method": "mixed"}),
	"method must be cash, card or mixed":                             apitest.NewSale(record{"method": "cheque"}),
	"a sale must have 1 to 99 lines":                                 newSaleWithLineCount(100),
	"sale line: qty must be from 1 to 9999":                          newSaleWithLine(record{"qty": 0}),
	"qty has the wrong type or format":                               newSaleWithLine(record{"qty": "2"}),
	"stock move: reason must be sale or sale_edit when refId is set": newSaleWithMove(record{"reason": "restock"}),
	"the push has lines or moves of this sale, but not the sale":     apitest.NewSaleLine(nil),

	"each product's moves must add up to minus its quantity, or to 0 in a deleted sale": newSaleWithMove(record{"delta": -1}),
}

func TestParsePushAcceptsValidRecord(t *testing.T) {
	for name, records := range validRecords {
		t.Run(name, func(t *testing.T) {
			response := parsePush(t, records)

			assert.Empty(t, response.RejectedRecords)
			assert.Len(t, response.AcceptedIds, 1)
		})
	}
}

func TestParsePushRejectsInvalidRecord(t *testing.T) {
	for reason, records := range invalidRecords {
		t.Run(reason, func(t *testing.T) {
			assertOnlyRejection(t, reason, parsePush(t, records))
		})
	}
}

func TestParsePushRejectsSaleWithoutLines(t *testing.T) {
	assertOnlyRejection(t, "a sale must have 1 to 99 lines", parsePush(t, newSaleWithLineCount(0)))
}

func TestParsePushRejectsSaleWhoseFreeLineIsMalformed(t *testing.T) {
	saleID := apitest.NewID()

	response := parsePush(t, apitest.NewSale(record{"id": saleID}), apitest.NewSaleLine(record{"saleId": saleID, "description": 7}))

	assertOnlyRejection(t, "description has the wrong type or format", response)
}

func TestParsePushRejectsRepeatedRootID(t *testing.T) {
	product := apitest.NewProduct(nil)

	assertOnlyRejection(t, "id appears more than once in the push", parsePush(t, product, product))
}

func TestParsePushRejectsRepeatedLineID(t *testing.T) {
	sale := newSaleWithLineCount(1)

	assertOnlyRejection(t, "sale line: id must be unique", parsePush(t, sale, apitest.Records{SaleLines: sale.SaleLines}))
}

func TestPriceLimitFollowsCurrencyMinorUnit(t *testing.T) {
	for currency, limit := range map[string]int64{"JPY": 1e6, "HUF": 1e8, "KWD": 1e9, "CLF": 1e10} {
		response := parsePush(t, apitest.NewUser(record{"currency": currency}),
			apitest.NewProduct(record{"priceMinor": limit}), apitest.NewProduct(record{"priceMinor": limit + 1}))

		assert.Len(t, response.AcceptedIds, 1, currency)
	}
}

func TestSaleLineLimitIsTheSameInEveryCurrency(t *testing.T) {
	response := parsePush(t, apitest.NewUser(record{"currency": "JPY"}),
		newSaleWithLine(record{"unitCostMinor": 10_000_000_000}), newSaleWithLine(record{"unitCostMinor": 10_000_000_001}))

	assert.Len(t, response.AcceptedIds, 1)
}

func TestParsePushRefusesInvalidUser(t *testing.T) {
	for _, overrides := range []record{{"currency": "usd"}, {"cardFeeBasisPoints": 10_001}, {"cardFeeFixedMinor": "0"}, {"updatedAt": nil}} {
		_, err := recordsync.ParsePush(apitest.EncodeJSON(apitest.NewPushBody(apitest.NewUser(overrides))))

		assert.ErrorIs(t, err, recordsync.ErrInvalidRequest, overrides)
	}
}

func TestParsePushRefusesOverlongCollection(t *testing.T) {
	_, err := recordsync.ParsePush([]byte(`{"saleLines":[` + strings.Repeat("{},", 60_000) + `{}]}`))

	assert.ErrorIs(t, err, recordsync.ErrTooManyRecords)
}
