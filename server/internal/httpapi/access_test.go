package httpapi_test

import (
	"maps"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/api"
	"tappet/server/internal/testdb"
	"tappet/server/internal/testserver"
	"tappet/server/internal/testsync"
)

func TestMain(m *testing.M) { os.Exit(testdb.Run(m)) }

// operation is one operation of openapi.yaml.
type operation struct {
	id, method, pathTemplate string
	isPublic                 bool
	// takesID means that the path or the top level of the body names a record.
	takesID bool
}

func listOperations(t *testing.T) []operation {
	document, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	var operations []operation
	for pathTemplate, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			hasBodyID := definition.RequestBody != nil &&
				definition.RequestBody.Value.Content.Get("application/json").Schema.Value.Properties["id"] != nil
			operations = append(operations, operation{
				id: definition.OperationID, method: method, pathTemplate: pathTemplate,
				isPublic: definition.Security != nil && len(*definition.Security) == 0,
				takesID:  hasBodyID || strings.Contains(pathTemplate, "{id}"),
			})
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func (o operation) send(client testserver.Client, id string, body any) testserver.Response {
	return client.Send(o.method, strings.NewReplacer("{id}", id, "{token}", "unknown").Replace(o.pathTemplate), body)
}

func TestStrangerIsRefusedByExactlyTheOperationsThatAreNotPublic(t *testing.T) {
	stranger := testserver.Start(t).NewStranger()

	for _, operation := range listOperations(t) {
		isRefused := operation.send(stranger, uuid.NewString(), map[string]any{}).Status == http.StatusUnauthorized
		assert.Equal(t, !operation.isPublic, isRefused, operation.id)
	}
}

func TestAnotherAccountsIDAnswersLikeAnUnknownOne(t *testing.T) {
	server := testserver.Start(t)
	owner, garage, linkID := testsync.NewDevice(server.SignUp()), testsync.NewGarage(), uuid.New()
	owner.Push(garage)
	bikeID := garage["bikes"][0].GetID()
	owner.Post("/bikes/"+bikeID+"/links", api.ShareLinkRequest{ID: linkID}).RequireStatus(http.StatusOK)
	owner.Pull()
	ownedIDByOperation := map[string]string{
		"createShareLink":        bikeID,
		"revokeShareLink":        linkID.String(),
		"sendAppointmentRequest": garage["appointmentRequests"][0].GetID(),
	}
	operations := slices.DeleteFunc(listOperations(t), func(candidate operation) bool { return !candidate.takesID })
	send := func(operation operation, client testserver.Client, id string) testserver.Response {
		body := map[string]any{"id": id, "subject": "Service", "body": "Hello"}
		if strings.Contains(operation.pathTemplate, "{id}") {
			body["id"] = uuid.New()
		}
		return operation.send(client, id, body)
	}

	for _, operation := range operations {
		require.Contains(
			t,
			slices.Collect(maps.Keys(ownedIDByOperation)),
			operation.id,
			"add a record for the new operation",
		)
		other := server.SignUp()
		expected := send(operation, other, uuid.NewString()).RequireStatus(http.StatusNotFound)
		actual := send(operation, other, ownedIDByOperation[operation.id]).RequireStatus(http.StatusNotFound)
		assert.Equal(t, expected.Body, actual.Body, operation.id)
	}
	assert.Empty(t, owner.Pull().GetIDs())
	assert.Empty(t, server.Inbox.ListMessages(""))
	// The same requests succeed for the owner, so ownership alone caused the refusals.
	for _, operation := range operations {
		send(operation, owner.Client, ownedIDByOperation[operation.id]).RequireStatus(http.StatusOK)
	}
}

func TestNoOperationFailsInternallyOnMalformedInput(t *testing.T) {
	server := testserver.Start(t)
	bodies := []string{
		"",
		"null",
		"[]",
		"{",
		`{"id":7,"email":7,"token":7}`,
		`{"id":"\u0000","email":"\u0000","idToken":"\u0000","timeZone":"\u0000"}`,
		"\xff",
	}

	for _, operation := range listOperations(t) {
		client := server.SignUp()
		for _, body := range bodies {
			for _, id := range []string{uuid.NewString(), "not-a-uuid"} {
				assert.Less(
					t,
					operation.send(client, id, []byte(body)).Status,
					http.StatusInternalServerError,
					"%s %q",
					operation.id,
					body,
				)
			}
		}
	}
}
