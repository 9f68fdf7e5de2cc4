package topup

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

const (
	signedBody = `{"id":"event_1"}`
	// expectedMAC is the output of: printf '1800000000.{"id":"event_1"}' | openssl dgst -sha256 -hmac secret
	expectedMAC    = "d3ef1a13f4dd559062472ad5e15320cacc67c759ed854b5d2e8fdb2e33ae68a8"
	validSignature = "t=1800000000,v1=" + expectedMAC
)

var signingTime = time.Unix(1_800_000_000, 0)

func TestSignWebhookMatchesOpenSSL(t *testing.T) {
	assert.Equal(t, validSignature, SignWebhook("secret", signingTime, []byte(signedBody)))
}

func TestVerifySignature(t *testing.T) {
	testCases := map[string]struct {
		secret, signature, body string
		age                     time.Duration
		expectedValid           bool
	}{
		"valid":                        {"secret", validSignature, signedBody, 0, true},
		"5 minutes old":                {"secret", validSignature, signedBody, 5 * time.Minute, true},
		"second of two values":         {"secret", "t=1800000000, v1=00ff, v1=" + expectedMAC, signedBody, 0, true},
		"over 5 minutes old":           {"secret", validSignature, signedBody, 5*time.Minute + time.Second, false},
		"over 5 minutes ahead":         {"secret", validSignature, signedBody, -5*time.Minute - time.Second, false},
		"changed body":                 {"secret", validSignature, signedBody + " ", 0, false},
		"changed timestamp":            {"secret", "t=1800000001,v1=" + expectedMAC, signedBody, 0, false},
		"another secret":               {"other", validSignature, signedBody, 0, false},
		"empty header":                 {"secret", "", signedBody, 0, false},
		"empty value":                  {"secret", "t=1800000000,v1=", signedBody, 0, false},
		"signed with the empty secret": {"", SignWebhook("", signingTime, []byte(signedBody)), signedBody, 0, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			request := SignedRequest{Signature: testCase.signature, Body: []byte(testCase.body)}

			err := verifySignature(testCase.secret, signingTime.Add(testCase.age), request)

			assert.Equal(t, testCase.expectedValid, err == nil)
		})
	}
}
