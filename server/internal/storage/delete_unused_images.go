package storage

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"gorm.io/gorm"

	"frischweg.de/server/internal/model"
)

// unusedImageRetention exceeds a year, so that a database backup of that age finds all its photos.
const unusedImageRetention = 400 * 24 * time.Hour

// OFFSET 0 makes PostgreSQL look each photo up in the indexes. As a join, it would read every order line.
const isReferenced = "EXISTS (SELECT FROM image_references WHERE image_references.file_name = uploaded_images.file_name OFFSET 0)"

// DeleteUnusedImages is the periodic job that deletes the photos that no row has referenced for
// unusedImageRetention.
func (s *Store) DeleteUnusedImages(ctx context.Context) error {
	now := s.now()
	cutoff := now.Add(-unusedImageRetention)
	var fileNames []string
	err := errors.Join(
		s.selectImages(ctx).Where("unused_since IS NOT NULL AND "+isReferenced).Update("unused_since", nil).Error,
		s.selectImages(ctx).Where("unused_since IS NULL AND NOT "+isReferenced).Update("unused_since", now).Error,
		s.selectImages(ctx).Where("unused_since <= ?", cutoff).Pluck("file_name", &fileNames).Error,
	)
	if err != nil {
		return fmt.Errorf("find unused images: %w", err)
	}
	for _, fileName := range fileNames {
		if err := s.deleteImage(ctx, fileName, cutoff); err != nil {
			return fmt.Errorf("delete image %s: %w", fileName, err)
		}
	}
	return nil
}

// deleteImage holds the row lock until the object is deleted. A concurrent markAsUsed therefore
// either prevents the deletion or waits for it, and a failed deletion is repeated in the next run.
func (s *Store) deleteImage(ctx context.Context, fileName string, cutoff time.Time) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Where("file_name = ? AND unused_since <= ?", fileName, cutoff).Delete(&model.UploadedImage{})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: new(keyPrefix + fileName)})
		return err
	})
}

// markAsUsed restarts the retention period of a photo.
func (s *Store) markAsUsed(ctx context.Context, fileName string) error {
	if err := s.selectImages(ctx).Where("file_name = ?", fileName).Update("unused_since", nil).Error; err != nil {
		return fmt.Errorf("mark image %s as used: %w", fileName, err)
	}
	return nil
}

func (s *Store) selectImages(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Model(&model.UploadedImage{})
}
