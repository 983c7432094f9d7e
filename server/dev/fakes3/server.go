// Package fakes3 is a local S3-compatible store whose objects anyone can read.
package fakes3

import (
	"fmt"
	"net/http"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"frischweg.de/server/internal/storage"
)

const (
	// PathPrefix is where the handler expects to be mounted.
	PathPrefix = "/dev/s3"
	bucketName = "uploads"
)

// NewHandler returns a store that keeps its objects in dataDirectory.
func NewHandler(dataDirectory string) (http.Handler, error) {
	fileSystem, err := s3afero.FsPath(dataDirectory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open directory %s: %w", dataDirectory, err)
	}
	backend, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return nil, fmt.Errorf("open object store in %s: %w", dataDirectory, err)
	}
	store := gofakes3.New(backend, gofakes3.WithAutoBucket(true))
	return http.StripPrefix(PathPrefix, store.Server()), nil
}

// NewConfig returns the client settings for a handler that is mounted on the server at serverURL.
func NewConfig(serverURL string) storage.Config {
	return storage.Config{
		Endpoint:        serverURL + PathPrefix,
		Region:          "eu-central-1",
		Bucket:          bucketName,
		AccessKeyID:     "fake-access-key",
		SecretAccessKey: "fake-secret-key",
		PublicURL:       serverURL + PathPrefix + "/" + bucketName,
	}
}
