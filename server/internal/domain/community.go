package domain

import (
	"crypto/sha256"
	"regexp"
	"strings"
)

// MinRatingCount is the number of ratings below which a flavor's average is withheld.
const MinRatingCount = 3

// Average is the mean and the number of a flavor's community ratings.
type Average struct {
	Mean  float64
	Count int
}

// IsPublic reports whether enough ratings exist to show Mean.
func (a Average) IsPublic() bool { return a.Count >= MinRatingCount }

// RankedFlavor is a flavor's entry in the community charts.
type RankedFlavor struct {
	FlavorID string
	BrandID  string
	Category string
	Mean     float64
	Count    int
}

// PendingBarcode counts the devices that proposed a flavor for a code.
type PendingBarcode struct {
	Code      string
	FlavorID  string
	VoteCount int
	// CurrentFlavorID is set if the catalog has the code on another flavor.
	CurrentFlavorID *string
}

// DeviceKeyHash is the only form in which a device key is stored.
type DeviceKeyHash [sha256.Size]byte

// HashDeviceKey hashes a UUID, ignoring its case. The key is random, so it needs no salt.
func HashDeviceKey(deviceKey string) DeviceKeyHash {
	return sha256.Sum256([]byte(strings.ToLower(deviceKey)))
}

// GS1 prefixes 020-029, 040-049 and 200-299, and EAN-8 codes that start with 0 or 2.
var storeInternalBarcode = regexp.MustCompile(`^(02|04|2|00000[02])`)

// ValidateBarcode checks that a 13-digit code can be submitted to the community.
func ValidateBarcode(code string) error {
	checksum := 0
	for index, digit := range code {
		weight := 1 + 2*(index%2)
		checksum += weight * int(digit-'0')
	}
	if checksum%10 != 0 {
		return Errorf(CodeInvalidBarcode, "barcode %q has a wrong check digit", code)
	}
	if storeInternalBarcode.MatchString(code) {
		return Errorf(CodeInvalidBarcode, "barcode %q is store-internal and identifies no product", code)
	}
	return nil
}
