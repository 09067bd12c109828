package catalog

import (
	"bytes"
	"embed"
	"encoding/json"
	"fmt"
	"io/fs"

	"github.com/go-playground/validator/v10"
	"github.com/google/uuid"
)

//go:embed schedules/*.json
var embeddedFiles embed.FS

// scheduleFile is the format of the files in schedules/, described in docs/schedules.md.
type scheduleFile struct {
	ID             uuid.UUID  `json:"id" validate:"required"`
	Make           string     `json:"make" validate:"required,max=200"`
	Model          string     `json:"model" validate:"required,max=200"`
	Aliases        []string   `json:"aliases" validate:"required,unique,dive,required,max=200"`
	IsFamilyChart  bool       `json:"isFamilyChart"`
	YearFrom       *int       `json:"yearFrom" validate:"required_with=YearTo,omitnil,min=1900"`
	YearTo         *int       `json:"yearTo" validate:"required_with=YearFrom,omitnil,gtefield=YearFrom"`
	YearBasis      string     `json:"yearBasis" validate:"oneof=model_year manual_edition file_name not_stated"`
	Market         *string    `json:"market" validate:"omitnil,iso3166_1_alpha2|oneof=EU non-EU"`
	FinalDrive     string     `json:"finalDrive" validate:"oneof=chain belt shaft scooter"`
	CoolingType    *string    `json:"coolingType" validate:"omitnil,oneof=liquid air"`
	EngineType     string     `json:"engineType" validate:"oneof=four_stroke two_stroke electric"`
	Source         sourceFile `json:"source"`
	Note           string     `json:"note"`
	MaintainerNote string     `json:"maintainerNote"`
	Jobs           []jobFile  `json:"jobs" validate:"min=1,unique=Key,dive"`
}

type sourceFile struct {
	Kind           string  `json:"kind" validate:"oneof=owner_manual service_manual dealer_chart"`
	Title          string  `json:"title" validate:"required"`
	DocumentNumber *string `json:"documentNumber"`
	Pages          string  `json:"pages" validate:"required"`
}

type jobFile struct {
	Key                string   `json:"key" validate:"required,lowercase,max=100"`
	Name               string   `json:"name" validate:"required,max=100"`
	IntervalMiles      *int     `json:"intervalMiles" validate:"omitnil,min=1,max=200000"`
	IntervalKilometers *int     `json:"intervalKilometers" validate:"omitnil,min=1,max=200000"`
	IntervalMonths     *int     `json:"intervalMonths" validate:"omitnil,min=1,max=120"`
	IntervalHours      *float64 `json:"intervalHours" validate:"omitnil,min=0.1,max=10000"`
	FirstAtMiles       *int     `json:"firstAtMiles" validate:"omitnil,min=1,max=200000"`
	FirstAtKilometers  *int     `json:"firstAtKilometers" validate:"omitnil,min=1,max=200000"`
	FirstAtMonths      *float64 `json:"firstAtMonths" validate:"omitnil,min=1,max=120"`
	FirstAtHours       *float64 `json:"firstAtHours" validate:"omitnil,min=0.1,max=10000"`
	Note               *string  `json:"note" validate:"omitnil,min=1"`
	MaintainerNote     string   `json:"maintainerNote"`
}

func (job jobFile) hasFigure() bool {
	return job.IntervalMiles != nil || job.IntervalKilometers != nil ||
		job.IntervalMonths != nil || job.IntervalHours != nil ||
		job.FirstAtMiles != nil || job.FirstAtKilometers != nil ||
		job.FirstAtMonths != nil || job.FirstAtHours != nil
}

// readFiles returns the validated schedules of fileSystem, ordered by file name.
func readFiles(fileSystem fs.FS) ([]scheduleFile, error) {
	paths, err := fs.Glob(fileSystem, "schedules/*.json")
	if err != nil {
		return nil, err
	}
	validate := validator.New(validator.WithRequiredStructEnabled())
	files := make([]scheduleFile, len(paths))
	for index, path := range paths {
		content, err := fs.ReadFile(fileSystem, path)
		if err != nil {
			return nil, err
		}
		if files[index], err = parseFile(content, validate); err != nil {
			return nil, fmt.Errorf("%s: %w", path, err)
		}
	}
	return files, nil
}

func parseFile(content []byte, validate *validator.Validate) (scheduleFile, error) {
	var file scheduleFile
	decoder := json.NewDecoder(bytes.NewReader(content))
	// A misspelled field would otherwise drop an interval silently.
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&file); err != nil {
		return file, err
	}
	for _, job := range file.Jobs {
		if !job.hasFigure() {
			return file, fmt.Errorf("job %q has neither an interval nor a firstAt value", job.Key)
		}
	}
	return file, validate.Struct(file)
}
