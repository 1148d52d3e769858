package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/domain"
)

const unknownBarcode = "4006381333931"

func buildSubmission(code, flavorID string) string {
	return fmt.Sprintf(`{"code":%q,"flavorId":%q}`, code, flavorID)
}

func (s *testServer) submitBarcode(deviceNumber int, flavorID string) {
	s.t.Helper()
	s.write(http.MethodPost, "/barcodes", buildSubmission(unknownBarcode, flavorID), asDevice(deviceNumber))
}

func (s *testServer) listSubmissions() string {
	s.t.Helper()
	return s.database.QueryText(`SELECT coalesce(string_agg(flavor_id || ' ' || status, ', '), '') FROM barcode_submissions`)
}

func TestSubmissionIsPending(t *testing.T) {
	server := newServer(t)

	server.submitBarcode(0, lemonadeID)

	assert.Equal(t, lemonadeID+" pending", server.listSubmissions())
}

func TestSubmissionOfAnotherFlavorReplacesAReviewedOne(t *testing.T) {
	server := newServer(t)
	server.submitBarcode(0, lemonadeID)
	server.database.Exec(`UPDATE barcode_submissions SET status = 'rejected'`)

	server.submitBarcode(0, mojitoID)

	assert.Equal(t, mojitoID+" pending", server.listSubmissions())
}

func TestRepeatedSubmissionStaysRejected(t *testing.T) {
	server := newServer(t)
	server.submitBarcode(0, lemonadeID)
	server.database.Exec(`UPDATE barcode_submissions SET status = 'rejected'`)

	server.submitBarcode(0, lemonadeID)

	assert.Equal(t, lemonadeID+" rejected", server.listSubmissions())
}

func TestAcceptedBarcodeArrivesInTheNextSync(t *testing.T) {
	server := newServer(t)
	server.submitBarcode(0, lemonadeID)
	server.submitBarcode(1, lemonadeID)
	cursor := server.getCatalog().NextCursor

	server.database.Exec(`UPDATE barcode_submissions SET status = 'accepted'`)

	flavors := server.getChanges(cursor).Flavors
	require.Len(t, flavors, 1)
	assert.Equal(t, []string{unknownBarcode}, flavors[0].Barcodes)
}

func TestWithdrawalRemovesOnlyThatDevicesSubmission(t *testing.T) {
	server := newServer(t)
	server.submitBarcode(0, lemonadeID)
	server.submitBarcode(1, mojitoID)

	server.write(http.MethodDelete, "/barcodes/"+unknownBarcode, "", asDevice(0))

	assert.Equal(t, mojitoID+" pending", server.listSubmissions())
}

func TestOptOutRemovesAnAcceptedSubmissionButNotItsBarcode(t *testing.T) {
	server := newServer(t)
	server.submitBarcode(0, lemonadeID)
	server.database.Exec(`UPDATE barcode_submissions SET status = 'accepted'`)

	server.write(http.MethodDelete, "/ratings", "", asDevice(0))

	assert.Empty(t, server.listSubmissions())
	assert.Equal(t, []string{unknownBarcode}, server.getFlavor(lemonadeID).Barcodes)
}

func TestInvalidSubmissionIsRefused(t *testing.T) {
	server := newServer(t)
	for _, test := range []struct {
		code, flavorID string
		status         int
		errorCode      domain.Code
		cause          string
	}{
		{"0036000291453", lemonadeID, http.StatusBadRequest, domain.CodeInvalidBarcode, "check digit"},
		{"0000020450489", lemonadeID, http.StatusBadRequest, domain.CodeInvalidBarcode, "store-internal"},
		{"036000291452", lemonadeID, http.StatusBadRequest, domain.CodeInvalidRequest, "body.code"},
		{unknownBarcode, "no-such-flavor", http.StatusNotFound, domain.CodeUnknownFlavor, "no-such-flavor"},
	} {
		response := server.send(http.MethodPost, "/barcodes", buildSubmission(test.code, test.flavorID), asDevice(0))
		assertError(t, response, test.status, test.errorCode, test.cause)
	}
	assert.Empty(t, server.listSubmissions())
}
