package model

import (
	"time"
)

// Image is an uploaded photo, or the key of an illustration that is bundled with the app.
type Image struct {
	ImageURL        *string
	IllustrationKey *string
}

// UploadedImage is a photo in the bucket.
type UploadedImage struct {
	FileName string `gorm:"primaryKey"`
	// UnusedSince is when the cleanup job first found no row that references the photo.
	UnusedSince *time.Time
}
