package demodata

import (
	"cmp"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

func (d dataset) insertCatalog(tx *gorm.DB, today schedule.Date) error {
	for _, shop := range d.shops {
		shop.ID = database.NewID()
		if err := tx.Create(&shop).Error; err != nil {
			return fmt.Errorf("insert shop %q: %w", shop.Name, err)
		}
	}
	for _, definition := range d.branches {
		if err := d.insertBranch(tx, definition, today); err != nil {
			return fmt.Errorf("insert branch %q: %w", definition.Name, err)
		}
	}
	for _, reward := range d.rewards {
		reward.ID = database.NewID()
		if err := tx.Create(&reward).Error; err != nil {
			return fmt.Errorf("insert reward %q: %w", reward.Name, err)
		}
	}
	return nil
}

func (d dataset) insertBranch(tx *gorm.DB, definition branchDefinition, today schedule.Date) error {
	town, err := findByName[model.Town](tx, definition.TownName)
	if err != nil {
		return err
	}
	shop, err := findByName[model.Shop](tx, definition.ShopName)
	if err != nil {
		return err
	}
	branch := definition.Branch
	branch.ID = database.NewID()
	branch.TownID = town.ID
	branch.ShopID = shop.ID
	branch.MenuVersion = 1
	if err := tx.Omit(clause.Associations).Create(&branch).Error; err != nil {
		return err
	}

	categories, err := d.buildCategories(definition)
	if err != nil {
		return err
	}
	if err := catalog.InsertMenu(tx, branch.ID, categories, d.buildComponentGroups(definition)); err != nil {
		return err
	}
	return tx.Model(&model.Item{}).Where("branch_id = ? AND name IN ?", branch.ID, definition.SoldOutItemNames).
		Update("sold_out_date", today.Time).Error
}

func (d dataset) buildCategories(branch branchDefinition) ([]model.Category, error) {
	items := slices.Concat(d.bakeryItems, d.butcherItems)
	var categories []model.Category
	for _, definition := range d.menus[branch.MenuName] {
		category := model.Category{Name: definition.Name}
		for _, itemName := range definition.ItemNames {
			index := slices.IndexFunc(items, func(item model.Item) bool { return item.Name == itemName })
			if index < 0 {
				return nil, fmt.Errorf("menu %q names the undefined item %q", branch.MenuName, itemName)
			}
			item := items[index]
			item.Available = !slices.Contains(branch.UnavailableNames, itemName)
			item.VatPercent = cmp.Or(item.VatPercent, apitypes.VatPercentReduced)
			if branch.HasConfigurator || !item.IsConfigurable {
				category.Items = append(category.Items, item)
			}
		}
		categories = append(categories, category)
	}
	return categories, nil
}

func (d dataset) buildComponentGroups(branch branchDefinition) []model.ComponentGroup {
	if !branch.HasConfigurator {
		return nil
	}
	var groups []model.ComponentGroup
	for _, group := range d.componentGroups {
		group.Components = slices.Clone(group.Components)
		for index, component := range group.Components {
			group.Components[index].Available = !slices.Contains(branch.UnavailableNames, component.Name)
		}
		groups = append(groups, group)
	}
	return groups
}

func findByName[Row any](db *gorm.DB, name string) (Row, error) {
	var row Row
	if err := db.Take(&row, "name = ?", name).Error; err != nil {
		return row, fmt.Errorf("find %T named %q: %w", row, name, err)
	}
	return row, nil
}
