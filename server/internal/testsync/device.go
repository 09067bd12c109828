package testsync

import (
	"maps"
	"net/url"
	"slices"

	"tappet/server/internal/api"
	"tappet/server/internal/testserver"
)

// Device is a signed-in client with a cursor.
type Device struct {
	testserver.Client
	Cursor string
}

// Page is the PullResponse schema.
type Page struct {
	Changes    Changes
	Cursor     string
	HasMore    bool
	ServerTime string
}

// NewDevice returns a device that has pulled everything that its account holds.
func NewDevice(client testserver.Client) *Device {
	device := &Device{Client: client}
	device.Pull()
	return device
}

// SendPush returns the response to a push of changes, whatever its status.
func (d *Device) SendPush(changes any) testserver.Response {
	return d.Post("/sync", map[string]any{"changes": changes})
}

// Push returns the results for changes.
func (d *Device) Push(changes any) []api.PushResult {
	return testserver.Decode[api.PushResponse](d.SendPush(changes)).Results
}

// PushOne returns the result for one record or deletion.
func (d *Device) PushOne(section string, record Record) api.PushResult {
	return d.Push(Changes{section: {record}})[0]
}

// SendPull returns the response to a pull, whatever its status, and leaves the cursor.
func (d *Device) SendPull() testserver.Response {
	return d.Get("/sync?since=" + url.QueryEscape(d.Cursor))
}

// PullPage returns the next page and advances the cursor.
func (d *Device) PullPage() Page {
	page := testserver.Decode[Page](d.SendPull())
	d.Cursor = page.Cursor
	return page
}

// Pull returns the changes of all remaining pages.
func (d *Device) Pull() Changes {
	changes := Changes{}
	for hasMore := true; hasMore; {
		page := d.PullPage()
		for section, records := range page.Changes {
			changes[section] = append(changes[section], records...)
		}
		hasMore = page.HasMore
	}
	return changes
}

// GetIDs returns the sorted ids of the records in all sections.
func (c Changes) GetIDs() []string {
	return GetIDs(slices.Concat(slices.Collect(maps.Values(c))...)...)
}

// GetIDs returns the sorted ids of records.
func GetIDs(records ...Record) []string {
	ids := make([]string, len(records))
	for index, record := range records {
		ids[index] = record.GetID()
	}
	slices.Sort(ids)
	return ids
}
