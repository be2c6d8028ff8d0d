package recordsync

import "awning/server/internal/contract"

// GetResponse exposes the validation result to the external tests.
func (push *Push) GetResponse() contract.PushResponse {
	return push.response
}
