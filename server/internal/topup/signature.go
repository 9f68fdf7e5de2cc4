package topup

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"strconv"
	"strings"
	"time"

	"billwren/internal/apperror"
)

// signatureTolerance is how far a webhook's timestamp may be from the receiver's time, in either direction.
const signatureTolerance = 5 * time.Minute

// SignedRequest is a webhook's raw body and its X-Signature header.
type SignedRequest struct {
	Signature string
	Body      []byte
}

// SignWebhook returns the X-Signature header for body.
func SignWebhook(secret string, signedAt time.Time, body []byte) string {
	return fmt.Sprintf("t=%d,v1=%x", signedAt.Unix(), calculateMAC(secret, signedAt.Unix(), body))
}

// verifySignature accepts a request when any of its v1 values matches, so a sender can rotate its secret.
// wallTime is the system's time and not the business clock's, because it is compared with the sender's.
func verifySignature(secret string, wallTime time.Time, request SignedRequest) error {
	timestamp, macs := parseSignature(request.Signature)
	if secret != "" && wallTime.Sub(time.Unix(timestamp, 0)).Abs() <= signatureTolerance {
		expectedMAC := calculateMAC(secret, timestamp, request.Body)
		for _, mac := range macs {
			if hmac.Equal(mac, expectedMAC) {
				return nil
			}
		}
	}
	return apperror.NewUnauthenticated("signature_invalid", "X-Signature is missing, incorrect or more than 5 minutes old.")
}

// parseSignature skips malformed elements. A missing timestamp is 0, which is outside the tolerance.
func parseSignature(header string) (timestamp int64, macs [][]byte) {
	for element := range strings.SplitSeq(header, ",") {
		switch name, value, _ := strings.Cut(strings.TrimSpace(element), "="); name {
		case "t":
			if seconds, err := strconv.ParseInt(value, 10, 64); err == nil {
				timestamp = seconds
			}
		case "v1":
			if mac, err := hex.DecodeString(value); err == nil {
				macs = append(macs, mac)
			}
		}
	}
	return timestamp, macs
}

func calculateMAC(secret string, timestamp int64, body []byte) []byte {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte(strconv.FormatInt(timestamp, 10) + "."))
	mac.Write(body)
	return mac.Sum(nil)
}
