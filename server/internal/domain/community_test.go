package domain_test

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"

	"sipdex/server/internal/domain"
)

func TestProductBarcodeIsValid(t *testing.T) {
	for _, code := range []string{"4006381333931", "0036000291452", "0000096385074"} {
		assert.NoError(t, domain.ValidateBarcode(code))
	}
}

func TestStoreInternalBarcodeIsRefused(t *testing.T) {
	for _, code := range []string{"0212345678909", "0412345678903", "2012345678903", "0000020450489", "0000001234565"} {
		assert.ErrorContains(t, domain.ValidateBarcode(code), "store-internal", code)
	}
}

func TestExactlyOneCheckDigitIsValid(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 500 {
		payload := fmt.Sprintf("4%011d", random.Int64N(1e11))
		validCount := 0
		for digit := range 10 {
			if domain.ValidateBarcode(fmt.Sprint(payload, digit)) == nil {
				validCount++
			}
		}
		assert.Equal(t, 1, validCount, payload)
	}
}
