package catalog

import (
	"github.com/google/uuid"

	"tappet/server/internal/api"
)

// scheduleTemplate is a row of schedule_templates.
type scheduleTemplate struct {
	ID            uuid.UUID `gorm:"type:uuid"`
	Position      int
	Make          string
	Model         string
	Aliases       []string `gorm:"serializer:json"`
	IsFamilyChart bool
	YearFrom      *int
	YearTo        *int
	Market        *string
	FinalDrive    string
	CoolingType   *string
	EngineType    string
	SourceTitle   string
	Note          string
	Jobs          []templateJob `gorm:"foreignKey:TemplateID"`
}

// templateJob is a row of template_jobs.
type templateJob struct {
	ID         uuid.UUID `gorm:"type:uuid"`
	TemplateID uuid.UUID `gorm:"type:uuid"`
	Position   int
	Job        api.TemplateJob `gorm:"embedded"`
}

func newTemplateRow(file scheduleFile, position int) scheduleTemplate {
	row := scheduleTemplate{
		ID:            file.ID,
		Position:      position,
		Make:          file.Make,
		Model:         file.Model,
		Aliases:       file.Aliases,
		IsFamilyChart: file.IsFamilyChart,
		YearFrom:      file.YearFrom,
		YearTo:        file.YearTo,
		Market:        file.Market,
		FinalDrive:    file.FinalDrive,
		CoolingType:   file.CoolingType,
		EngineType:    file.EngineType,
		SourceTitle:   file.Source.Title,
		Note:          file.Note,
	}
	for jobPosition, job := range file.Jobs {
		row.Jobs = append(row.Jobs, newJobRow(file.ID, job, jobPosition))
	}
	return row
}

func newJobRow(templateID uuid.UUID, job jobFile, position int) templateJob {
	return templateJob{
		ID:         uuid.NewSHA1(templateID, []byte(job.Key)),
		TemplateID: templateID,
		Position:   position,
		Job: api.TemplateJob{
			Key:                job.Key,
			Name:               job.Name,
			IntervalMiles:      job.IntervalMiles,
			IntervalKilometers: job.IntervalKilometers,
			IntervalMonths:     job.IntervalMonths,
			IntervalHours:      job.IntervalHours,
			FirstAtMiles:       job.FirstAtMiles,
			FirstAtKilometers:  job.FirstAtKilometers,
			FirstAtMonths:      job.FirstAtMonths,
			FirstAtHours:       job.FirstAtHours,
			Note:               job.Note,
		},
	}
}

func (row scheduleTemplate) toAPI() api.ScheduleTemplate {
	jobs := make([]api.TemplateJob, len(row.Jobs))
	for index, jobRow := range row.Jobs {
		jobs[index] = jobRow.Job
	}
	return api.ScheduleTemplate{
		ID:            row.ID,
		Make:          row.Make,
		Model:         row.Model,
		Aliases:       row.Aliases,
		IsFamilyChart: row.IsFamilyChart,
		YearFrom:      row.YearFrom,
		YearTo:        row.YearTo,
		Market:        row.Market,
		FinalDrive:    api.FinalDrive(row.FinalDrive),
		CoolingType:   (*api.CoolingType)(row.CoolingType),
		EngineType:    api.EngineType(row.EngineType),
		SourceTitle:   row.SourceTitle,
		Note:          row.Note,
		Jobs:          jobs,
	}
}
