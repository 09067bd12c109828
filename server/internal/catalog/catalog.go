// Package catalog loads the manufacturers' maintenance schedules from embedded files.
package catalog

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"tappet/server/internal/api"
)

// insertBatchSize keeps a statement below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 1000

// Catalog is the response of GET /schedules, encoded once because it changes only with a release.
type Catalog struct {
	Body []byte
	// ETag is a quoted hash of Body.
	ETag string
}

// Load replaces the catalog tables with the embedded files and returns their content.
func Load(ctx context.Context, db *gorm.DB) (*Catalog, error) {
	files, err := readFiles(embeddedFiles)
	if err != nil {
		return nil, fmt.Errorf("read schedule files: %w", err)
	}
	var templates []api.ScheduleTemplate
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := replaceRows(tx, files); err != nil {
			return err
		}
		templates, err = findTemplates(tx)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("store schedule catalog: %w", err)
	}
	body, err := json.Marshal(api.ScheduleCatalog{Templates: templates})
	if err != nil {
		return nil, fmt.Errorf("encode schedule catalog: %w", err)
	}
	return &Catalog{Body: body, ETag: fmt.Sprintf(`"%x"`, sha256.Sum256(body))}, nil
}

func replaceRows(tx *gorm.DB, files []scheduleFile) error {
	// The lock serializes instances that start together.
	if err := tx.Exec("LOCK TABLE schedule_templates IN EXCLUSIVE MODE").Error; err != nil {
		return err
	}
	if err := tx.Exec("DELETE FROM schedule_templates").Error; err != nil {
		return err
	}
	templateRows := make([]scheduleTemplate, len(files))
	var jobRows []templateJob
	for position, file := range files {
		templateRows[position] = newTemplateRow(file, position)
		jobRows = append(jobRows, templateRows[position].Jobs...)
	}
	if err := tx.Omit("Jobs").CreateInBatches(templateRows, insertBatchSize).Error; err != nil {
		return err
	}
	return tx.CreateInBatches(jobRows, insertBatchSize).Error
}

func findTemplates(tx *gorm.DB) ([]api.ScheduleTemplate, error) {
	var rows []scheduleTemplate
	orderJobs := func(jobs *gorm.DB) *gorm.DB { return jobs.Order("position") }
	if err := tx.Preload("Jobs", orderJobs).Order("position").Find(&rows).Error; err != nil {
		return nil, err
	}
	templates := make([]api.ScheduleTemplate, len(rows))
	for index, row := range rows {
		templates[index] = row.toAPI()
	}
	return templates, nil
}
