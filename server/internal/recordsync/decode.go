package recordsync

import (
	"cmp"
	"errors"
	"fmt"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"awning/server/internal/contract"
)

const (
	supportedSchemaVersion = 1
	// More valid rows than this do not fit in MaxBodyBytes. It bounds the work on invalid ones.
	maxCollectionLength = 60_000
)

// Neither an unpaired surrogate, which a JavaScript string can hold and which becomes U+FFFD, nor a
// repeated field in one record should fail the whole push.
var decodeOptions = json.JoinOptions(jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))

// pushBody is contract.PushRequest with each record decoded on its own.
type pushBody struct {
	SchemaVersion *int                           `json:"schemaVersion"`
	User          jsontext.Value                 `json:"user"`
	Products      collection[contract.Product]   `json:"products"`
	Events        collection[contract.Event]     `json:"events"`
	Sales         collection[contract.Sale]      `json:"sales"`
	SaleLines     collection[contract.SaleLine]  `json:"saleLines"`
	Expenses      collection[contract.Expense]   `json:"expenses"`
	StockMoves    collection[contract.StockMove] `json:"stockMoves"`
}

// collection is a JSON array in which an element of the wrong shape does not fail the others.
type collection[T any] struct {
	records   []T
	malformed []malformedRecord
}

// malformedRecord holds the ids of an element that could not be decoded.
type malformedRecord struct {
	id     string
	saleID string // Set on a line or a sale's move.
	err    error
}

// UnmarshalJSONFrom implements json.UnmarshalerFrom.
func (list *collection[T]) UnmarshalJSONFrom(decoder *jsontext.Decoder) error {
	token, err := decoder.ReadToken()
	if err != nil {
		return err
	}
	if token.Kind() != '[' {
		return errors.New("expected an array")
	}
	for decoder.PeekKind() != ']' {
		if len(list.records)+len(list.malformed) == maxCollectionLength {
			return ErrTooManyRecords
		}
		element, err := decoder.ReadValue()
		if err != nil {
			return err
		}
		var record T
		if err := json.Unmarshal(element, &record, decodeOptions); err != nil {
			list.malformed = append(list.malformed, describeMalformedRecord(element, err))
		} else {
			list.records = append(list.records, record)
		}
	}
	_, err = decoder.ReadToken()
	return err
}

func describeMalformedRecord(element jsontext.Value, decodeErr error) malformedRecord {
	// An id that is missing or not a string stays empty, so the errors here need no handling.
	var fields map[string]jsontext.Value
	_ = json.Unmarshal(element, &fields, decodeOptions)
	readID := func(field string) (id string) {
		_ = json.Unmarshal(fields[field], &id, decodeOptions)
		return normalizeID(id)
	}
	return malformedRecord{
		id:     readID("id"),
		saleID: cmp.Or(readID("saleId"), readID("refId")),
		err:    describeDecodeError(decodeErr),
	}
}

// describeDecodeError names the field but not its value, which is record content.
func describeDecodeError(err error) error {
	if semanticError, ok := errors.AsType[*json.SemanticError](err); ok {
		if field := semanticError.JSONPointer.LastToken(); field != "" {
			return fmt.Errorf("%s has the wrong type or format", field)
		}
		return errors.New("expected a JSON object")
	}
	return errors.New("malformed JSON")
}

// decodePushBody refuses a body that is invalid as a whole.
func decodePushBody(content []byte) (*pushBody, contract.User, error) {
	var body pushBody
	var user contract.User
	err := json.Unmarshal(content, &body, decodeOptions)
	switch {
	// Checked first: another version may have another shape.
	case body.SchemaVersion != nil && *body.SchemaVersion != supportedSchemaVersion:
		return nil, user, ErrUnsupportedSchema
	case errors.Is(err, ErrTooManyRecords):
		return nil, user, ErrTooManyRecords
	case err != nil:
		return nil, user, fmt.Errorf("%w: %w", ErrInvalidRequest, describeDecodeError(err))
	case body.SchemaVersion == nil || body.User == nil:
		return nil, user, fmt.Errorf("%w: schemaVersion and user are required", ErrInvalidRequest)
	case body.countRootRecords() > MaxRootRecords:
		return nil, user, ErrTooManyRecords
	}

	if err := json.Unmarshal(body.User, &user, decodeOptions); err != nil {
		return nil, user, fmt.Errorf("%w: user: %w", ErrInvalidRequest, describeDecodeError(err))
	}
	if err := validateUser(user); err != nil {
		return nil, user, fmt.Errorf("%w: user: %w", ErrInvalidRequest, err)
	}
	return &body, user, nil
}

func (body *pushBody) countRootRecords() int {
	rootCount := len(body.Products.records) + len(body.Events.records) + len(body.Sales.records) + len(body.Expenses.records)
	for _, move := range body.StockMoves.records {
		if move.RefID == nil {
			rootCount++
		}
	}
	return rootCount
}

// normalizeID returns the canonical form of a UUID, and any other text as it is.
func normalizeID(id string) string {
	if parsed, err := uuid.Parse(id); err == nil {
		return parsed.String()
	}
	return id
}
