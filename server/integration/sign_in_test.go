package integration

import (
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/integration/harness"
	"billwren/internal/account"
	"billwren/internal/httpapi/openapi"
)

func requestSignInCode(h *harness.Harness, email string) *harness.Response {
	return h.NewClient().Post("/auth/code", map[string]any{"email": email})
}

func receiveSignInCode(t *testing.T, h *harness.Harness, email string) string {
	t.Helper()
	requestSignInCode(h, email).RequireStatus(http.StatusAccepted)
	h.DrainOutbox()
	messages := h.Mail.ListMessages(strings.TrimSpace(email))
	require.NotEmpty(t, messages)
	return messages[0].FindSignInCode()
}

func verifySignInCode(h *harness.Harness, email, code string) *harness.Response {
	return h.NewClient().Post("/auth/verify", map[string]any{"email": email, "code": code})
}

func buildWrongCode(code string) string {
	return fmt.Sprintf("%d%s", (code[0]-'0'+1)%10, code[1:])
}

func TestSignInReturnsSessionWithBusinesses(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateBusiness(50_000)

	response := verifySignInCode(h, owner.Email, receiveSignInCode(t, h, owner.Email))

	session := harness.Decode[openapi.Session](response, http.StatusOK)
	require.Len(t, session.Businesses, 1)
	assert.Equal(t, int64(50_000), session.Businesses[0].BalanceCents)
	user := harness.Decode[openapi.User](h.NewClient().WithHeader("Authorization", "Bearer "+session.Token).Get("/me"), http.StatusOK)
	assert.Equal(t, owner.Email, user.Email)
}

func TestUnknownAccountIsToldToSignUpOnTheWebAndCreatesNoUser(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	code := receiveSignInCode(t, h, "stranger@example.test")

	refusal := verifySignInCode(h, "stranger@example.test", code).RequireError(http.StatusForbidden, "account_not_found")

	assert.Equal(t, "No account found. Sign up on the web", refusal.Message)
	assert.Zero(t, countTableRows(t, h, "users"))
}

func TestUserWithNoMembershipHasNoAccount(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	viewer := h.AddMember(h.CreateBusiness(0), account.RoleViewer)
	require.NoError(t, h.App.RemoveMember(t.Context(), viewer.Business.ID, viewer.Email))

	response := verifySignInCode(h, viewer.Email, receiveSignInCode(t, h, viewer.Email))

	response.RequireError(http.StatusForbidden, "account_not_found")
}

func TestWrongCodeDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	knownEmail, unknownEmail := h.CreateBusiness(0).Email, "stranger@example.test"

	known := verifySignInCode(h, knownEmail, buildWrongCode(receiveSignInCode(t, h, knownEmail)))
	unknown := verifySignInCode(h, unknownEmail, buildWrongCode(receiveSignInCode(t, h, unknownEmail)))

	assert.Equal(t, known.RequireError(http.StatusUnprocessableEntity, "code_incorrect"),
		unknown.RequireError(http.StatusUnprocessableEntity, "code_incorrect"))
}

func TestSignInAcceptsEmailAndCodeAsPeopleTypeThem(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.CreateNamedBusiness("Cafe", "Sam.Lee@Example.test", 0)
	code := receiveSignInCode(t, h, " SAM.LEE@example.test ")

	response := verifySignInCode(h, "sam.lee@EXAMPLE.test", code[:3]+" "+code[3:]+"\n")

	response.RequireStatus(http.StatusOK)
}

func TestSignInIgnoresInvisibleCharactersOfPastedText(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.CreateNamedBusiness("Cafe", "sam@example.test", 0)
	code := receiveSignInCode(t, h, "sam@example.test")

	response := verifySignInCode(h, "\u202asam@example.test\u202c", "\u200b"+code)

	response.RequireStatus(http.StatusOK)
}

func TestMalformedEmailIsRefusedBesideItsField(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	for _, email := range []string{"", "sam", "sam@cafe", "sam@cafe,com", "Sam <sam@cafe.test>", "a@b.test\r\nBcc: c@d.test"} {
		refusal := requestSignInCode(h, email).RequireError(http.StatusUnprocessableEntity, "validation_failed")

		assert.Contains(t, *refusal.Fields, "email", "email=%q", email)
	}
}

func TestMagicLinkSignsInAnAddressWithReservedCharacters(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	owner := h.CreateNamedBusiness("Cafe", "o'brien+bills&more@example.test", 0)
	code := receiveSignInCode(t, h, owner.Email)
	message := h.Mail.ListMessages(owner.Email)[0]
	link, err := url.Parse(regexp.MustCompile(`billwren://\S+`).FindString(message.Text))
	require.NoError(t, err)

	response := verifySignInCode(h, link.Query().Get("email"), link.Query().Get("code"))

	response.RequireStatus(http.StatusOK)
	assert.Contains(t, message.HTML, `href="billwren://sign-in?email=o%27brien%2Bbills%26more%40example.test&amp;code=`+code)
}

func TestCodeWorksOnceUnderSimultaneousUse(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	email := h.CreateBusiness(0).Email
	code := receiveSignInCode(t, h, email)

	var group sync.WaitGroup
	var successCount atomic.Int32
	for range 4 {
		group.Go(func() {
			if verifySignInCode(h, email, code).Status == http.StatusOK {
				successCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.Equal(t, int32(1), successCount.Load())
}

func TestCodeLastsTenMinutes(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	email := h.CreateBusiness(0).Email
	for age, expectedStatus := range map[time.Duration]int{
		10*time.Minute - time.Second: http.StatusOK,
		10 * time.Minute:             http.StatusUnprocessableEntity,
	} {
		code := receiveSignInCode(t, h, email)
		h.Clock.Advance(age)

		assert.Equal(t, expectedStatus, verifySignInCode(h, email, code).Status, "age=%s", age)
	}
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	email := h.CreateBusiness(0).Email
	for wrongCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnprocessableEntity} {
		code := receiveSignInCode(t, h, email)
		for range wrongCount {
			verifySignInCode(h, email, buildWrongCode(code)).RequireStatus(http.StatusUnprocessableEntity)
		}

		assert.Equal(t, expectedStatus, verifySignInCode(h, email, code).Status, "wrong_count=%d", wrongCount)
	}
}

func TestNewRequestInvalidatesTheEarlierCode(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	email := h.CreateBusiness(0).Email
	earlierCode := receiveSignInCode(t, h, email)

	requestSignInCode(h, email).RequireStatus(http.StatusAccepted)

	verifySignInCode(h, email, earlierCode).RequireError(http.StatusUnprocessableEntity, "code_incorrect")
}

func TestCodeIsSentOnceMailRecovers(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	email := h.CreateBusiness(0).Email
	h.Mail.SetAvailable(false)
	requestSignInCode(h, email).RequireStatus(http.StatusAccepted)
	require.Error(t, h.App.RunDueWork(t.Context()))

	h.Mail.SetAvailable(true)
	h.Clock.Advance(time.Minute)
	h.RunDueWork()

	verifySignInCode(h, email, h.Mail.ListMessages(email)[0].FindSignInCode()).RequireStatus(http.StatusOK)
}

func TestCodeIsSentOnceTheMailServerAgreesToRelay(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.Mail.SetRelayAllowed(false)
	requestSignInCode(h, "sam@example.test").RequireStatus(http.StatusAccepted)
	require.ErrorContains(t, h.App.RunDueWork(t.Context()), "<RECIPIENT>: Relay access denied")

	h.Mail.SetRelayAllowed(true)
	h.Clock.Advance(time.Minute)
	h.DrainOutbox()

	assert.Len(t, h.Mail.ListMessages("sam@example.test"), 1)
}

func TestUndeliverableAddressIsLoggedAndNotRetried(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	requestSignInCode(h, "sam@cafe.invalid").RequireStatus(http.StatusAccepted)

	h.DrainOutbox()

	assert.Zero(t, countTableRows(t, h, "outbox_messages"))
	assert.Contains(t, h.Logs.String(), "smtp_code=550")
}

func countTableRows(t *testing.T, h *harness.Harness, table string) int64 {
	t.Helper()
	var rowCount int64
	require.NoError(t, h.App.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}
