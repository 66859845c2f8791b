package ingest

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"nocturn/server/internal/change"
	"nocturn/server/internal/database"
)

// filterColumnByTable lists the jsonb columns that select host groups by name.
var filterColumnByTable = map[string]string{"listeners": "rule", "saved_views": "filter"}

type groupRename struct{ OldName, NewName string }

// saveGroupNamesSQL returns the groups whose name differs from the stored one.
const saveGroupNamesSQL = `
	WITH changed AS (
		SELECT reported.external_id, reported.name AS new_name, stored.name AS old_name
		FROM unnest(?::text[], ?::text[]) AS reported (external_id, name)
		LEFT JOIN host_groups AS stored ON stored.source_id = ? AND stored.external_id = reported.external_id
		WHERE stored.name IS DISTINCT FROM reported.name
	), saved AS (
		INSERT INTO host_groups (source_id, external_id, name) SELECT ?, external_id, new_name FROM changed
		ON CONFLICT (source_id, external_id) DO UPDATE SET name = excluded.name
	)
	SELECT old_name, new_name FROM changed WHERE old_name IS NOT NULL`

// followGroupRenames keeps listeners and views, which select a host group by name, matching a renamed group.
// They keep the old name too: resolved incidents have it, and so may a group of another server.
func (s *Service) followGroupRenames(ctx context.Context, source Source, batch change.Batch) error {
	groupIDs, groupNames := listGroups(batch)
	if len(groupIDs) == 0 {
		return nil
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var renames []groupRename
		if err := tx.Raw(saveGroupNamesSQL, groupIDs, groupNames, source.ID, source.ID).Scan(&renames).Error; err != nil {
			return err
		}
		for _, rename := range renames {
			for table, column := range filterColumnByTable {
				if err := addGroupName(tx.Table(table).Where("company_id = ?", source.CompanyID), column, rename); err != nil {
					return err
				}
			}
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("follow host group renames of source %s: %w", source.ID, err)
	}
	return nil
}

// addGroupName adds the new name to each filter of rows that has only the old one.
func addGroupName(rows *gorm.DB, column string, rename groupRename) error {
	names := "(" + column + " -> 'hostGroups')"
	return rows.Where(names+" @> to_jsonb(?::text) AND NOT "+names+" @> to_jsonb(?::text)", rename.OldName, rename.NewName).
		Update(column, gorm.Expr("jsonb_insert("+column+", '{hostGroups,0}', to_jsonb(?::text))", rename.NewName)).Error
}

// listGroups returns each host group of batch once, as parallel arrays.
func listGroups(batch change.Batch) (groupIDs, groupNames database.Array[string]) {
	isListed := map[string]bool{}
	addGroups := func(groups []change.HostGroup) {
		for _, group := range groups {
			if group.ID != "" && !isListed[group.ID] {
				isListed[group.ID] = true
				groupIDs, groupNames = append(groupIDs, group.ID), append(groupNames, group.Name)
			}
		}
	}
	for _, problem := range batch.Problems {
		addGroups(problem.HostGroups)
	}
	for _, host := range batch.Inventory {
		addGroups(host.Groups)
	}
	return groupIDs, groupNames
}
