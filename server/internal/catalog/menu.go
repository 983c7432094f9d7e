package catalog

import (
	"bytes"
	"compress/gzip"
	"database/sql"
	"encoding/json"
	"fmt"
	"hash/crc32"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// Menu is one version of a branch's menu. Requests share it, so it must not be modified.
type Menu struct {
	// EntityTag is the quoted version with a checksum, because a restored backup repeats versions.
	EntityTag  string
	Items      map[uuid.UUID]*model.Item
	Components map[uuid.UUID]*model.Component
	// ComponentGroups and their Components are in menu order.
	ComponentGroups []model.ComponentGroup
	// JSON is the encoded apitypes.Menu.
	JSON        []byte
	GzippedJSON []byte
}

type menuSnapshot struct {
	branch          model.Branch
	categories      []model.Category
	componentGroups []model.ComponentGroup
}

// readMenuSnapshot reads with repeatable read isolation, so that the rows match the MenuVersion.
func readMenuSnapshot(db *gorm.DB, branchID uuid.UUID) (menuSnapshot, error) {
	selectInMenuOrder := func(query *gorm.DB) *gorm.DB {
		return query.Where("branch_id = ?", branchID).Order(menuOrder)
	}
	var snapshot menuSnapshot
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		if snapshot.branch, err = database.FindByID[model.Branch](tx, "branch", branchID); err != nil {
			return err
		}
		if err := selectInMenuOrder(tx).Preload("Items", selectInMenuOrder).Find(&snapshot.categories).Error; err != nil {
			return err
		}
		return selectInMenuOrder(tx).Preload("Components", selectInMenuOrder).Find(&snapshot.componentGroups).Error
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return menuSnapshot{}, fmt.Errorf("read menu of branch %s: %w", branchID, err)
	}
	return snapshot, nil
}

func buildMenu(snapshot menuSnapshot) (*Menu, error) {
	encoded, err := json.Marshal(apitypes.Menu{
		BranchID:        snapshot.branch.ID,
		MenuVersion:     snapshot.branch.MenuVersion,
		Categories:      database.ConvertRows(snapshot.categories, convertCategory),
		ComponentGroups: database.ConvertRows(snapshot.componentGroups, convertComponentGroup),
	})
	if err != nil {
		return nil, fmt.Errorf("encode menu of branch %s: %w", snapshot.branch.ID, err)
	}
	compressed, err := compressWithGzip(encoded)
	if err != nil {
		return nil, fmt.Errorf("compress menu of branch %s: %w", snapshot.branch.ID, err)
	}

	menu := &Menu{
		EntityTag:       fmt.Sprintf(`"%d-%08x"`, snapshot.branch.MenuVersion, crc32.ChecksumIEEE(encoded)),
		Items:           map[uuid.UUID]*model.Item{},
		Components:      map[uuid.UUID]*model.Component{},
		ComponentGroups: snapshot.componentGroups,
		JSON:            encoded,
		GzippedJSON:     compressed,
	}
	for _, category := range snapshot.categories {
		for _, item := range category.Items {
			menu.Items[item.ID] = &item
		}
	}
	for _, group := range snapshot.componentGroups {
		for _, component := range group.Components {
			menu.Components[component.ID] = &component
		}
	}
	return menu, nil
}

func compressWithGzip(content []byte) ([]byte, error) {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	if _, err := writer.Write(content); err != nil {
		return nil, err
	}
	if err := writer.Close(); err != nil {
		return nil, err
	}
	return compressed.Bytes(), nil
}
