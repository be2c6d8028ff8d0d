package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"awning/server/internal/config"
)

const (
	storageTimeout    = 8 * time.Second
	deleteConcurrency = 16
)

// ErrStorageUnavailable wraps every failure of the object store.
var ErrStorageUnavailable = errors.New("photo storage is unavailable")

// Storage keeps each photo at photos/{users.photo_prefix}/{photo id} in an S3-compatible bucket.
type Storage struct {
	client *s3.Client
	bucket *string
}

// NewStorage does not contact the store, so the API can start while it is down.
func NewStorage(settings config.S3) *Storage {
	client := s3.New(s3.Options{
		BaseEndpoint: &settings.Endpoint,
		Region:       settings.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		HTTPClient:   awshttp.NewBuildableClient().WithTimeout(storageTimeout),
		// The app and the job queue retry, each with its own backoff.
		Retryer: aws.NopRetryer{},
		// Many S3-compatible stores support neither bucket host names nor checksum trailers.
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &Storage{client: client, bucket: &settings.Bucket}
}

// DeletePrefix deletes every photo of one account.
func (storage *Storage) DeletePrefix(ctx context.Context, prefix uuid.UUID) error {
	pages := s3.NewListObjectsV2Paginator(storage.client,
		&s3.ListObjectsV2Input{Bucket: storage.bucket, Prefix: new(formatPrefix(prefix))})
	for pages.HasMorePages() {
		page, err := pages.NextPage(ctx)
		if err != nil {
			return wrapStorageError(err)
		}
		var keys []string
		for _, object := range page.Contents {
			keys = append(keys, *object.Key)
		}
		if err := storage.deleteObjects(ctx, keys); err != nil {
			return err
		}
	}
	return nil
}

func (storage *Storage) putObject(ctx context.Context, key, contentType string, content []byte) error {
	_, err := storage.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      storage.bucket,
		Key:         &key,
		ContentType: &contentType,
		Body:        bytes.NewReader(content),
	})
	return wrapStorageError(err)
}

func (storage *Storage) getObject(ctx context.Context, key string) ([]byte, error) {
	object, err := storage.client.GetObject(ctx, &s3.GetObjectInput{Bucket: storage.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, wrapStorageError(err)
	}
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	return content, wrapStorageError(err)
}

// deleteObjects sends one request per key, because some stores reject S3's DeleteObjects.
func (storage *Storage) deleteObjects(ctx context.Context, keys []string) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(deleteConcurrency)
	for _, key := range keys {
		group.Go(func() error {
			_, err := storage.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: storage.bucket, Key: &key})
			return err
		})
	}
	return wrapStorageError(group.Wait())
}

func formatPrefix(prefix uuid.UUID) string {
	return "photos/" + prefix.String() + "/"
}

func formatKey(prefix, photoID uuid.UUID) string {
	return formatPrefix(prefix) + photoID.String()
}

func wrapStorageError(err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: %w", ErrStorageUnavailable, err)
}
