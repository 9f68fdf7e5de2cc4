package aba_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/internal/aba"
)

func buildCredit() aba.Credit {
	return aba.Credit{
		BSB: "012003", AccountNumber: "0012345", AccountName: "Harbour Finch Pty Ltd",
		Reference: "INV-0042", RemitterName: "Wattle Cafe", AmountCents: 100001,
	}
}

func buildFile(credits ...aba.Credit) aba.File {
	return aba.File{
		Originator:     aba.Originator{BankCode: "CBA", UserName: "Billwren", UserID: "1500", BSB: "062000", AccountNumber: "11112222"},
		Description:    "SUPPLIERS",
		ProcessingDate: time.Date(2027, time.January, 18, 0, 0, 0, 0, time.UTC),
		Credits:        credits,
	}
}

func encodeRecords(t *testing.T, file aba.File) []string {
	t.Helper()
	content, err := aba.EncodeFile(file)
	require.NoError(t, err)
	return strings.Split(string(content), "\r\n")
}

func TestEncodeFileWritesEachFieldAtItsPosition(t *testing.T) {
	expected := []string{
		"0                 01CBA       Billwren                  001500SUPPLIERS   180127                                        ",
		"1012-003  0012345 500000100001Harbour Finch Pty Ltd           INV-0042          062-000 11112222Wattle Cafe     00000000",
		"7999-999            000010000100001000010000000000                        000001                                        ",
	}

	assert.Equal(t, expected, encodeRecords(t, buildFile(buildCredit())))
}

func TestEncodeFileTransliteratesAccentsAndKeeps120Bytes(t *testing.T) {
	credit := buildCredit()
	credit.AccountName = "Café Zoë"

	detail := encodeRecords(t, buildFile(credit))[1]

	assert.Len(t, detail, 120)
	assert.Equal(t, "Cafe Zoe", strings.TrimSpace(detail[30:62]))
}

func TestEncodeFileKeepsAnyTextInsideItsField(t *testing.T) {
	for _, text := range []string{strings.Repeat("北京", 40), "Line\r\nbreak", "🍕", `"<|>"`, "\xff"} {
		credit := buildCredit()
		credit.AccountName, credit.Reference, credit.RemitterName = text, text, text

		records := encodeRecords(t, buildFile(credit))

		require.Len(t, records, 3, text)
		assert.Regexp(t, `^1012-003  0012345 500000100001[A-Za-z][A-Za-z ]{49}062-000 11112222[A-Za-z ]{16}0{8}$`, records[1])
	}
}

func TestEncodeFileBalancesTheCreditsWhenConfigured(t *testing.T) {
	file := buildFile(buildCredit(), buildCredit())
	file.Originator.HasBalancingRecord = true

	records := encodeRecords(t, file)

	assert.Equal(t, "1062-000 11112222 130000200002", records[3][:30])
	assert.Equal(t, "0000000000"+"0000200002"+"0000200002", records[4][20:50])
	assert.Equal(t, "000003", records[4][74:80])
}

func TestEncodeFileRejectsANumberThatDoesNotFit(t *testing.T) {
	cases := map[string]func(*aba.Credit){
		"10-digit account number": func(credit *aba.Credit) { credit.AccountNumber = "1234567890" },
		"5-digit BSB":             func(credit *aba.Credit) { credit.BSB = "06200" },
		"zero amount":             func(credit *aba.Credit) { credit.AmountCents = 0 },
		"total above the maximum": func(credit *aba.Credit) { credit.AmountCents = aba.MaxTotalCents },
	}
	for name, modifyCredit := range cases {
		credit := buildCredit()
		modifyCredit(&credit)

		_, err := aba.EncodeFile(buildFile(buildCredit(), credit))

		assert.ErrorContains(t, err, "credit index=1", name)
	}
}
