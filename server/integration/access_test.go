package integration

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/account"
)

// The lists below are exceptions, so a new operation must be closed unless it is added to one.
var (
	publicOperationIDs = []string{
		"getHealth", "headHealth", "requestSignInCode", "verifySignInCode", "receiveCardProcessorEvent", "receiveBankTransfer",
	}
	userOperationIDs = []string{
		"signOut", "getCurrentUser", "updateCurrentUser", "updatePushToken", "listDeletionRequests", "createDeletionRequest",
		"listBusinesses", "streamEvents",
	}
	viewerWriteOperationIDs = []string{
		"markAllNotificationsRead", "markNotificationRead", "createInvoice", "checkInvoice", "reviewInvoice", "discardInvoice",
		"markInvoicePaidExternally", "createPaymentQuote", "createPayment",
	}
)

type apiOperation struct {
	id               string
	method           string
	path             string
	requiresApprover bool
}

// listOperationsExcept reads the source document, so that a stale embedded copy cannot hide an operation.
func listOperationsExcept(t *testing.T, excludedIDs ...[]string) []apiOperation {
	t.Helper()
	spec, err := openapi3.NewLoader().LoadFromFile("../openapi.yaml")
	require.NoError(t, err)
	pathValues := strings.NewReplacer("{id}", uuid.NewString(), "{pageNumber}", "1")
	var operations []apiOperation
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if !slices.Contains(slices.Concat(excludedIDs...), operation.OperationID) {
				operations = append(operations, apiOperation{
					id: operation.OperationID, method: method, path: pathValues.Replace(path),
					requiresApprover: operation.Extensions["x-requires-approver"] == true,
				})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func TestEveryOperationRefusesARequestWithoutASession(t *testing.T) {
	t.Parallel()
	client := harness.Start(t).CreateBusiness(0).WithHeader("Authorization", "")
	for _, operation := range listOperationsExcept(t, publicOperationIDs) {
		t.Run(operation.id, func(t *testing.T) {
			client.WithTest(t).SendJSON(operation.method, operation.path, nil).RequireError(http.StatusUnauthorized, "unauthenticated")
		})
	}
}

func TestEveryBusinessOperationHidesAnotherBusiness(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	client := h.CreateBusiness(0).WithHeader("X-Business-Id", h.CreateBusiness(0).Business.ID.String())
	for _, operation := range listOperationsExcept(t, publicOperationIDs, userOperationIDs) {
		t.Run(operation.id, func(t *testing.T) {
			refusal := client.WithTest(t).SendJSON(operation.method, operation.path, nil).RequireError(http.StatusNotFound, "not_found")

			assert.Contains(t, refusal.Message, "that business")
		})
	}
}

func TestEveryWriteRefusesAViewerUnlessListed(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	viewer := h.AddMember(h.CreateBusiness(0), account.RoleViewer)
	for _, operation := range listOperationsExcept(t, publicOperationIDs, userOperationIDs) {
		t.Run(operation.id, func(t *testing.T) {
			isRefusalExpected := operation.method != http.MethodGet && !slices.Contains(viewerWriteOperationIDs, operation.id)

			status := viewer.WithTest(t).SendJSON(operation.method, operation.path, nil).Status

			assert.Equal(t, isRefusalExpected, operation.requiresApprover, "x-requires-approver")
			assert.Equal(t, isRefusalExpected, status == http.StatusForbidden, "status=%d", status)
		})
	}
}

func TestNoOperationRefusesAnApproverOrFails(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	approver := h.AddMember(h.CreateBusiness(0), account.RoleApprover)
	for _, operation := range listOperationsExcept(t, publicOperationIDs, userOperationIDs) {
		t.Run(operation.id, func(t *testing.T) {
			status := approver.WithTest(t).SendJSON(operation.method, operation.path, nil).Status

			assert.NotContains(t, []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusInternalServerError}, status)
		})
	}
}

func TestAnotherSpellingOfAPathIsNotServed(t *testing.T) {
	t.Parallel()
	client := harness.Start(t).NewClient()
	for _, path := range []string{"/ME", "/me/", "//me", "/unknown"} {
		assert.Contains(t, []int{http.StatusNotFound, http.StatusUnauthorized}, client.Get(path).Status, "path=%s", path)
	}
}
