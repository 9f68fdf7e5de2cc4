package harness

import (
	"crypto/rand"
	"net/http"
	"strings"

	"github.com/stretchr/testify/require"

	"billwren/dev/control"
	"billwren/internal/account"
	"billwren/internal/app"
)

const (
	// BusinessName and BusinessABN are those of the businesses that CreateBusiness makes.
	BusinessName = "Corner Cafe Pty Ltd"
	BusinessABN  = "51824753556"
)

// CreateBusiness makes a business whose wallet received balanceCents 40 days ago, and returns its
// signed-in owner.
func (h *Harness) CreateBusiness(balanceCents int64) *Client {
	h.t.Helper()
	return h.CreateNamedBusiness(BusinessName, generateEmail(), balanceCents)
}

// CreateNamedBusiness is CreateBusiness with a chosen name and owner, who may already be a user.
func (h *Harness) CreateNamedBusiness(name, ownerEmail string, balanceCents int64) *Client {
	h.t.Helper()
	business, owner, err := h.App.CreateBusiness(h.t.Context(), app.NewBusiness{Name: name, ABN: BusinessABN, OwnerEmail: ownerEmail})
	require.NoError(h.t, err)
	require.NoError(h.t, control.CreditOpeningBalance(h.App.DB, h.Clock.Now(), business, balanceCents))
	return h.createClient(business, owner, ownerEmail)
}

// AddMember adds a new user to owner's business, and returns that user signed in.
func (h *Harness) AddMember(owner *Client, role account.Role) *Client {
	h.t.Helper()
	email := generateEmail()
	member, err := h.App.SetMember(h.t.Context(), owner.Business.ID, email, role)
	require.NoError(h.t, err)
	return h.createClient(owner.Business, member, email)
}

// RegisterPhone gives client's session a push token, and returns it for h.Push.ListPushes.
func (h *Harness) RegisterPhone(client *Client) string {
	h.t.Helper()
	pushToken := rand.Text()
	client.Patch("/me/push-token", map[string]any{"pushToken": pushToken, "platform": "ios"}).RequireStatus(http.StatusNoContent)
	return pushToken
}

func (h *Harness) createClient(business account.Business, actor account.Actor, email string) *Client {
	h.t.Helper()
	token, err := h.App.Auth.CreateSession(h.t.Context(), actor.UserID)
	require.NoError(h.t, err)
	client := h.NewClient()
	client.Business, client.Actor, client.Email, client.Token = business, actor, email, token
	return client
}

func generateEmail() string {
	return strings.ToLower(rand.Text()) + "@example.test"
}
