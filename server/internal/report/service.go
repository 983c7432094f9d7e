// Package report builds the operator's monthly settlement.
package report

import "gorm.io/gorm"

// Service holds the dependencies of the report operations.
type Service struct {
	DB *gorm.DB
}
