package main

import (
	"bytes"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const invoiceFixturePath = "../../internal/extraction/testdata/text-invoice.pdf"

func runExtractCommand(t *testing.T, arguments ...string) ([]byte, error) {
	t.Helper()
	var output bytes.Buffer
	command := newExtractCommand()
	command.SetArgs(arguments)
	command.SetOut(&output)
	command.SetErr(&output)
	err := command.ExecuteContext(t.Context())
	return output.Bytes(), err
}

func TestExtractPrintsFieldsWithTheirConfidence(t *testing.T) {
	output, err := runExtractCommand(t, "--business-name", "Harbour Lane Cafe", "--business-abn", "25 640 218 375", invoiceFixturePath)
	require.NoError(t, err)

	var actual struct {
		AmountCents     int64              `json:"amountCents"`
		FieldConfidence map[string]float64 `json:"fieldConfidence"`
	}
	require.NoError(t, json.Unmarshal(output, &actual))
	assert.EqualValues(t, 80101, actual.AmountCents)
	assert.Contains(t, actual.FieldConfidence, "amountCents")
}

func TestExtractRefusesAnInvalidBusinessABN(t *testing.T) {
	_, err := runExtractCommand(t, "--business-abn", "25640218376", invoiceFixturePath)

	assert.ErrorContains(t, err, "--business-abn")
}
