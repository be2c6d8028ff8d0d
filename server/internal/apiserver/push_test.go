package apiserver_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/internal/apitest"
	"awning/server/internal/contract"
)

func assertSameJSON(t *testing.T, expected, actual any) {
	t.Helper()
	assert.JSONEq(t, string(apitest.EncodeJSON(expected)), string(apitest.EncodeJSON(actual)))
}

// newFullRecords returns one record of each type, with a distinct value in every optional field.
func newFullRecords() []apitest.Records {
	return []apitest.Records{
		apitest.NewUser(record{"currency": "KWD", "cardFeeBasisPoints": 260, "cardFeeFixedMinor": 15, "updatedAt": apitest.Noon}),
		apitest.NewProduct(record{
			"name": `Crème 🍯 "raw", {x}\'; --`, "category": "NULL", "iconName": "bee", "photoId": apitest.NewID(),
			"trackStock": false, "updatedAt": "2026-06-13T12:00:00.120Z", "deletedAt": apitest.Evening,
		}),
		apitest.NewEvent(record{
			"endDate": "2026-06-14", "location": "Main St", "status": "ended", "notes": "Two\nlines", "startedAt": apitest.Noon,
			"endedAt": apitest.Evening, "openingCashMinor": 1, "paidOutCashMinor": 2, "countedCashMinor": 1_000_000_000_000,
		}),
		apitest.NewSale(record{
			"eventId": apitest.NewID(), "soldAt": apitest.Noon, "method": "mixed", "updatedAt": apitest.Evening,
			"cashMinor": 500, "cardMinor": 1000, "discountMinor": 100, "totalMinor": 1500, "cardFeeMinor": 41,
		}),
		apitest.NewExpense(record{
			"category": "materials", "eventId": apitest.NewID(), "note": "Wax", "includedInUnitCost": true, "photoId": apitest.NewID(),
		}),
		apitest.NewStockMove(record{"reason": "adjust", "delta": 0, "countedQuantity": -4, "updatedAt": apitest.Noon}),
	}
}

func TestPullReturnsEveryPushedField(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	records := newFullRecords()

	client.Push(records...)

	assertSameJSON(t, apitest.NewPushBody(records...), apitest.NewPushBody(client.Pull("").Records))
}

func TestNewerPushReplacesEveryField(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	records := newFullRecords()
	olderVersionOf := func(newer []record) record {
		return record{"id": newer[0]["id"], "createdAt": "2020-01-01T00:00:00.000Z", "updatedAt": "2020-01-01T00:00:00.000Z"}
	}
	client.Push(
		apitest.NewUser(record{"currency": "KWD"}),
		apitest.NewProduct(olderVersionOf(records[1].Products)),
		apitest.NewEvent(olderVersionOf(records[2].Events)),
		apitest.NewSale(olderVersionOf(records[3].Sales)),
		apitest.NewExpense(olderVersionOf(records[4].Expenses)),
		apitest.NewStockMove(olderVersionOf(records[5].StockMoves)),
	)

	client.Push(records...)

	assertSameJSON(t, apitest.NewPushBody(records...), apitest.NewPushBody(client.Pull("").Records))
}

func TestPushAcceptsOnlyRootIDs(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	saleID, moveID := apitest.NewID(), apitest.NewID()

	result := client.Push(apitest.NewSale(record{"id": saleID}), apitest.NewStockMove(record{"id": moveID}))

	assert.Equal(t, []string{saleID, moveID}, result.AcceptedIDs)
}

func TestOlderOrEqualVersionIsAcceptedButNotStored(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	id := apitest.NewID()
	client.Push(apitest.NewProduct(record{"id": id, "name": "Stored", "updatedAt": apitest.Noon}))

	for _, updatedAt := range []string{apitest.Morning, apitest.Noon} {
		result := client.Push(apitest.NewProduct(record{"id": id, "name": "Superseded", "updatedAt": updatedAt}))

		assert.Equal(t, []string{id}, result.AcceptedIDs)
		assert.Equal(t, "Stored", client.Pull("").Products[0]["name"])
	}
}

func TestLosingSaleAddsNoLinesOrMoves(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	id := apitest.NewID()
	winner := apitest.NewSale(record{"id": id, "updatedAt": apitest.Noon})
	client.Push(winner)

	client.Push(apitest.NewSale(record{"id": id, "deletedAt": apitest.Morning}))

	page := client.Pull("")
	assertSameJSON(t, winner.SaleLines, page.SaleLines)
	assertSameJSON(t, winner.StockMoves, page.StockMoves)
}

func TestReplayedPushChangesNoRecord(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	records := newFullRecords()
	firstResult := client.Push(records...)
	firstPage := client.Pull("")

	replayResult := client.Push(records...)

	assert.Equal(t, firstResult, replayResult)
	assert.Equal(t, firstPage, client.Pull(""))
}

func TestInvalidRecordDoesNotBlockOthers(t *testing.T) {
	client := apitest.Start(t).SignIn(email)
	invalidID, validID := apitest.NewID(), apitest.NewID()

	result := apitest.Decode[apitest.PushResult](client.SendPush(
		apitest.NewSale(record{"id": invalidID, "totalMinor": 1}), apitest.NewSale(record{"id": validID})))

	assert.Equal(t, apitest.PushResult{
		AcceptedIDs:     []string{validID},
		RejectedRecords: []contract.RejectedRecord{{ID: invalidID, Reason: "totalMinor must equal the sum of the lines minus discountMinor"}},
	}, result)
	assert.Equal(t, []string{validID}, apitest.ListIDs(client.Pull("").Sales))
}

func TestUserCannotReadAnothersRecords(t *testing.T) {
	backend := apitest.Start(t)
	otherUser := backend.SignIn(otherEmail)
	backend.SignIn(email).Push(newFullRecords()...)

	otherUser.Push()

	assertSameJSON(t, apitest.NewPushBody(), apitest.NewPushBody(otherUser.Pull("").Records))
}

func TestUserCannotOverwriteAnothersRecordsWithSameIDs(t *testing.T) {
	backend := apitest.Start(t)
	owner, otherUser := backend.SignIn(email), backend.SignIn(otherEmail)
	ids := []string{apitest.NewID(), apitest.NewID(), apitest.NewID(), apitest.NewID(), apitest.NewID()}
	newRecordsAt := func(updatedAt string) (records []apitest.Records) {
		for index, newRecord := range []func(record) apitest.Records{
			apitest.NewProduct, apitest.NewEvent, apitest.NewSale, apitest.NewExpense, apitest.NewStockMove,
		} {
			records = append(records, newRecord(record{"id": ids[index], "updatedAt": updatedAt}))
		}
		return records
	}
	owner.Push(newRecordsAt(apitest.Morning)...)
	ownerPage := owner.Pull("")

	// The first push inserts the other user's rows, and the second replaces them.
	otherUser.Push(newRecordsAt(apitest.Noon)...)
	otherUser.Push(newRecordsAt(apitest.Evening)...)

	assert.Equal(t, ownerPage, owner.Pull(""))
}
