package apitest

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"awning/server/internal/config"
)

const bucketName = "photos"

// Bucket is an in-memory S3 server with one bucket.
type Bucket struct {
	// IsDown makes the server drop every connection.
	IsDown   atomic.Bool
	Settings config.S3
	t        *testing.T
	objects  *s3mem.Backend
}

// CountObjects returns the number of objects in the bucket.
func (bucket *Bucket) CountObjects() int {
	listing, err := bucket.objects.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(bucket.t, err)
	return len(listing.Contents)
}

func startBucket(t *testing.T) *Bucket {
	bucket := &Bucket{t: t, objects: s3mem.New()}
	require.NoError(t, bucket.objects.CreateBucket(bucketName))
	handler := gofakes3.New(bucket.objects).Server()
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if bucket.IsDown.Load() {
			panic(http.ErrAbortHandler)
		}
		handler.ServeHTTP(w, r)
	}))
	t.Cleanup(server.Close)
	bucket.Settings = config.S3{
		Endpoint: server.URL, Region: "us-east-1", Bucket: bucketName, AccessKeyID: "test", SecretAccessKey: "test",
	}
	return bucket
}
