package httpapi

import (
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/go-json-experiment/json"
	"github.com/klauspost/compress/gzip"
)

// readBody applies maxBytes both before and after gzip decoding.
func readBody(w http.ResponseWriter, r *http.Request, maxBytes int64) ([]byte, error) {
	body := http.MaxBytesReader(w, r.Body, maxBytes)
	if r.Header.Get("Content-Encoding") == "gzip" {
		decompressed, err := gzip.NewReader(body)
		if err != nil {
			return nil, fmt.Errorf("%w: the body is not gzip data", errInvalidRequest)
		}
		body = http.MaxBytesReader(w, decompressed, maxBytes)
	}
	content, err := io.ReadAll(body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, fmt.Errorf("%w: the limit is %d bytes", errBodyTooLarge, maxBytes)
	}
	if err != nil {
		return nil, fmt.Errorf("%w: the body is incomplete", errInvalidRequest)
	}
	return content, nil
}

func readJSON(w http.ResponseWriter, r *http.Request, maxBytes int64, destination any) error {
	content, err := readBody(w, r, maxBytes)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(content, destination); err != nil {
		return fmt.Errorf("%w: the body is not a JSON object of the expected shape", errInvalidRequest)
	}
	return nil
}

// writeJSON encodes a nil slice as [], as the contract requires.
func writeJSON(w http.ResponseWriter, status int, value any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// This fails only if the client has disconnected.
	_ = json.MarshalWrite(w, value)
}
