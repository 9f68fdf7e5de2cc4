package extraction

import "fmt"

// FailureReason classifies a file that cannot be read.
type FailureReason string

// The reasons of a Failure.
const (
	ReasonUnsupportedType   FailureReason = "unsupported_type"
	ReasonPasswordProtected FailureReason = "password_protected"
	ReasonDamaged           FailureReason = "damaged"
	ReasonBlank             FailureReason = "blank"
	ReasonTooManyPages      FailureReason = "too_many_pages"
	ReasonTooManyPixels     FailureReason = "too_many_pixels"
	ReasonTooFewPixels      FailureReason = "too_few_pixels"
	ReasonTimeout           FailureReason = "timeout"
)

var failureMessages = map[FailureReason]string{
	ReasonUnsupportedType:   "This file isn't a PDF, JPG or PNG, so we can't read it.",
	ReasonPasswordProtected: "This PDF is protected by a password, so we can't read it.",
	ReasonDamaged:           "This file is damaged or incomplete, so we can't read it.",
	ReasonBlank:             "We couldn't find any text in this file.",
	ReasonTooManyPages:      fmt.Sprintf("This PDF has more than %d pages, which is more than we can read.", MaxPageCount),
	ReasonTooManyPixels:     "This picture's resolution is higher than we can read.",
	ReasonTooFewPixels:      "This picture is too small to read.",
	ReasonTimeout:           "This file took too long to read.",
}

// Failure reports a problem with the file itself, so a retry gives the same outcome.
type Failure struct {
	Reason FailureReason
	cause  error
}

// Error describes the failure for logs.
func (f *Failure) Error() string {
	if f.cause == nil {
		return fmt.Sprintf("extraction failed: reason=%s", f.Reason)
	}
	return fmt.Sprintf("extraction failed: reason=%s: %v", f.Reason, f.cause)
}

// Unwrap returns the underlying error, if any.
func (f *Failure) Unwrap() error { return f.cause }

// Message returns the reason in the user's words.
func (f *Failure) Message() string { return failureMessages[f.Reason] }
