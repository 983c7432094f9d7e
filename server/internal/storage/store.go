// Package storage keeps uploaded photos in an S3-compatible bucket.
package storage

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"regexp"
	"strings"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/config"
	"frischweg.de/server/internal/model"
)

const (
	keyPrefix      = "images/"
	requestTimeout = 8 * time.Second
	// A decoded image of maxPixelCount takes several hundred megabytes.
	maxConcurrentDecodes = 1
)

var fileNamePattern = regexp.MustCompile(`^[0-9a-f-]{36}\.jpg$`)

// Store converts and stores photos.
type Store struct {
	db          *gorm.DB
	now         func() time.Time
	client      *s3.Client
	bucket      string
	urlPrefix   string
	decodeSlots *semaphore.Weighted
}

// NewStore returns a Store without contacting the bucket. An empty Endpoint means Amazon S3.
func NewStore(db *gorm.DB, now func() time.Time, settings config.Storage) *Store {
	options := s3.Options{
		Region:      settings.Region,
		Credentials: credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		// Many S3-compatible stores reject the checksums that the SDK sends by default.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if settings.Endpoint != "" {
		options.BaseEndpoint = &settings.Endpoint
		options.UsePathStyle = true
	}
	return &Store{
		db:          db,
		now:         now,
		client:      s3.New(options),
		bucket:      settings.Bucket,
		urlPrefix:   strings.TrimSuffix(settings.PublicURL, "/") + "/" + keyPrefix,
		decodeSlots: semaphore.NewWeighted(maxConcurrentDecodes),
	}
}

// UploadImage stores file as an upright, resized JPEG without metadata, and returns its URL.
func (s *Store) UploadImage(ctx context.Context, file io.Reader) (string, error) {
	upload, err := readUpload(file)
	if err != nil {
		return "", err
	}
	encoded, err := s.convertUpload(ctx, upload)
	if err != nil {
		return "", err
	}

	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	fileName := uuid.NewString() + ".jpg"
	_, err = s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:       &s.bucket,
		Key:          new(keyPrefix + fileName),
		Body:         bytes.NewReader(encoded),
		ContentType:  new("image/jpeg"),
		CacheControl: new("public, max-age=31536000, immutable"),
	})
	if err != nil {
		return "", convertBucketError(fileName, err)
	}
	if err := s.db.WithContext(ctx).Create(&model.UploadedImage{FileName: fileName}).Error; err != nil {
		return "", fmt.Errorf("record image %s: %w", fileName, err)
	}
	return s.urlPrefix + fileName, nil
}

// ValidateImageURL returns a validation error unless newURL is nil, equals currentURL, or is a
// result of UploadImage. It may call the bucket, so do not call it inside a transaction.
func (s *Store) ValidateImageURL(ctx context.Context, newURL, currentURL *string) error {
	if newURL == nil || (currentURL != nil && *newURL == *currentURL) {
		return nil
	}
	invalidURLError := apperror.NewInvalidField("imageUrl", "must be a result of POST /images")
	fileName, hasPrefix := strings.CutPrefix(*newURL, s.urlPrefix)
	if !hasPrefix || !fileNamePattern.MatchString(fileName) {
		return invalidURLError
	}
	// This comes first, so that DeleteUnusedImages cannot delete the object after the check below.
	if err := s.markAsUsed(ctx, fileName); err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	_, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: &s.bucket, Key: new(keyPrefix + fileName)})
	if _, isMissing := errors.AsType[*types.NotFound](err); isMissing {
		return invalidURLError
	}
	if err != nil {
		return convertBucketError(fileName, err)
	}
	return nil
}

func (s *Store) convertUpload(ctx context.Context, upload upload) ([]byte, error) {
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for the image decoder: %w", err)
	}
	defer s.decodeSlots.Release(1)
	return upload.convertToJPEG()
}

// convertBucketError keeps err, which can name internal hosts, for the request log. The client
// receives only service_unavailable.
func convertBucketError(fileName string, err error) error {
	clientError := apperror.New(apitypes.ErrorCodeServiceUnavailable, "object storage is unavailable")
	return fmt.Errorf("%w: request for %s: %w", clientError, fileName, err)
}
