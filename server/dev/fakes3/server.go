// Package fakes3 is a local S3-compatible store whose objects anyone can read.
package fakes3

import (
	"fmt"
	"net/http"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
)

// PathPrefix is where the handler expects to be mounted.
const PathPrefix = "/dev/s3"

// NewHandler returns a store that creates buckets on first use. It keeps its objects in
// dataDirectory, or in memory if that is empty.
func NewHandler(dataDirectory string) (http.Handler, error) {
	backend, err := openBackend(dataDirectory)
	if err != nil {
		return nil, fmt.Errorf("open object store in %s: %w", dataDirectory, err)
	}
	store := gofakes3.New(backend, gofakes3.WithAutoBucket(true))
	return http.StripPrefix(PathPrefix, store.Server()), nil
}

func openBackend(dataDirectory string) (gofakes3.Backend, error) {
	if dataDirectory == "" {
		return s3mem.New(), nil
	}
	fileSystem, err := s3afero.FsPath(dataDirectory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, err
	}
	return s3afero.MultiBucket(fileSystem)
}
