package reminder

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"
)

const (
	// maxRowCount keeps a bike's section short. Gmail clips a message at 102 kB.
	maxRowCount = 10
	// maxPreviewLength, in characters, fits an inbox preview and the payload limit of a push.
	maxPreviewLength = 160
	// maxButtonNameLength, in characters, fits one line of a button on a phone.
	maxButtonNameLength = 18
)

// digest is the text of one day's reminders, shared by the email and the push.
type digest struct {
	Subject string
	Heading string
	Preview string
	Bikes   []*bikeSection
}

type bikeSection struct {
	Name        string
	Description string
	URL         string
	ButtonLabel string
	Jobs        []jobRow
	// HiddenJobCount is the number of jobs beyond maxRowCount.
	HiddenJobCount int
	// CheckIn is nil unless one is due.
	CheckIn *checkInRow
}

type jobRow struct {
	Name      string
	Detail    string
	IsOverdue bool
}

type checkInRow struct {
	Title  string
	Detail string
}

// buildDigest requires at least one reminder, and the reminders of a bike to be adjacent.
func buildDigest(reminders []reminder, today time.Time, publicURL string) digest {
	result := digest{Heading: formatHeading(reminders)}
	var section *bikeSection
	for index, reminder := range reminders {
		if index == 0 || reminder.bike != reminders[index-1].bike {
			section = &bikeSection{
				Name:        reminder.bike.getName(),
				Description: describeBike(reminder.bike, reminder.meters),
				URL:         publicURL + "/garage/" + reminder.bikeID,
				ButtonLabel: formatButtonLabel(reminder.bike.getName()),
			}
			result.Bikes = append(result.Bikes, section)
		}
		switch {
		case reminder.jobDue == nil:
			section.CheckIn = new(describeCheckIn(reminder, today))
		case len(section.Jobs) < maxRowCount:
			row := jobRow{
				Name:      reminder.getJobName(),
				Detail:    describeJob(reminder),
				IsOverdue: reminder.kind == kindOverdue,
			}
			section.Jobs = append(section.Jobs, row)
		default:
			section.HiddenJobCount++
		}
	}

	// The heading is about jobs if there are any, so a bike with only a check-in goes last.
	slices.SortStableFunc(result.Bikes, func(first, second *bikeSection) int {
		return cmp.Compare(len(second.Jobs), len(first.Jobs))
	})
	owner := section.Name
	if len(result.Bikes) > 1 {
		owner = formatCount(len(result.Bikes), "bike")
	}
	result.Subject = owner + ": " + result.Heading
	result.Preview = formatPreview(result.Bikes)
	return result
}

// formatPreview names the bikes only if there are several, since the subject names a single one.
func formatPreview(sections []*bikeSection) string {
	var sentences []string
	for _, section := range sections {
		if len(sections) > 1 {
			sentences = append(sentences, section.Name+" –")
		}
		for _, job := range section.Jobs {
			sentences = append(sentences, job.Name+": "+job.Detail+".")
		}
		if section.CheckIn != nil {
			sentences = append(sentences, section.CheckIn.Detail)
		}
	}
	return truncateText(strings.Join(sentences, " "), maxPreviewLength)
}

func formatButtonLabel(bikeName string) string {
	if utf8.RuneCountInString(bikeName) > maxButtonNameLength {
		return "Open in Tappet"
	}
	return "Open " + bikeName
}

func (r reminder) getJobName() string {
	return r.bike.jobNames[r.jobID]
}

// formatHeading names a single job, counts several, and mentions check-ins only without any job.
func formatHeading(reminders []reminder) string {
	counts := map[kind]int{}
	var jobName string
	for _, reminder := range reminders {
		counts[reminder.kind]++
		if reminder.jobDue != nil {
			jobName = reminder.getJobName()
		}
	}
	overdueCount, dueSoonCount := counts[kindOverdue], counts[kindDueSoon]
	switch {
	case overdueCount > 0 && dueSoonCount > 0:
		return fmt.Sprintf("%s overdue, %d due soon", formatCount(overdueCount, "job"), dueSoonCount)
	case overdueCount > 1:
		return formatCount(overdueCount, "job") + " overdue"
	case dueSoonCount > 1:
		return formatCount(dueSoonCount, "job") + " due soon"
	case overdueCount == 1:
		return jobName + " overdue"
	case dueSoonCount == 1:
		return jobName + " due soon"
	case counts[kindOdometer] == 0:
		return "Time for a battery check"
	case counts[kindBattery] == 0:
		return "Been riding?"
	default:
		return "Time for a check-in"
	}
}

func truncateText(text string, maxLength int) string {
	characters := []rune(text)
	if len(characters) <= maxLength {
		return text
	}
	return string(characters[:maxLength-1]) + "…"
}
