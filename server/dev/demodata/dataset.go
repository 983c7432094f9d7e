package demodata

import (
	"bytes"
	"embed"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/goccy/go-yaml"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

//go:embed data/*.yaml
var dataFiles embed.FS

// dataset holds the files of the data directory. Their entries refer to each other by name.
type dataset struct {
	shops           []model.Shop
	branches        []branchDefinition
	menus           map[string][]categoryDefinition
	bakeryItems     []model.Item
	butcherItems    []model.Item
	componentGroups []model.ComponentGroup
	rewards         []model.Reward
	orders          []orderDefinition
}

type branchDefinition struct {
	model.Branch
	ShopName        string
	TownName        string
	MenuName        string
	HasConfigurator bool
	// UnavailableNames lists items and components.
	UnavailableNames []string
	SoldOutItemNames []string
}

type categoryDefinition struct {
	Name      string
	ItemNames []string
}

type orderDefinition struct {
	CustomerSubject string
	BranchName      string
	DaysAgo         []int
	DueHour         int
	DueInMinutes    int
	IsDelivery      bool
	Actions         []apitypes.OrderAction
	Lines           []lineDefinition
}

type lineDefinition struct {
	Qty            int
	ItemName       string
	ComponentNames []string
	Note           *string
}

func readDataset() (dataset, error) {
	var data dataset
	err := errors.Join(
		readDataFile("shops.yaml", &data.shops),
		readDataFile("branches.yaml", &data.branches),
		readDataFile("menus.yaml", &data.menus),
		readDataFile("bakery_items.yaml", &data.bakeryItems),
		readDataFile("butcher_items.yaml", &data.butcherItems),
		readDataFile("component_groups.yaml", &data.componentGroups),
		readDataFile("rewards.yaml", &data.rewards),
		readDataFile("orders.yaml", &data.orders),
	)
	return data, err
}

// readDataFile decodes through JSON, which matches field names without struct tags.
func readDataFile(fileName string, target any) error {
	content, err := dataFiles.ReadFile("data/" + fileName)
	if err != nil {
		return err
	}
	converted, err := yaml.YAMLToJSON(content)
	if err != nil {
		return fmt.Errorf("parse %s: %w", fileName, err)
	}
	decoder := json.NewDecoder(bytes.NewReader(converted))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(target); err != nil {
		return fmt.Errorf("decode %s: %w", fileName, err)
	}
	return nil
}
