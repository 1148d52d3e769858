package tierstyle_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sipdex/server/internal/tierstyle"
)

func TestGetInitials(t *testing.T) {
	for name, expected := range map[string]string{
		"mango":              "M",
		" blue  ice storm ":  "BI",
		"e\u0301clair crème": "E\u0301C",
		"👨‍👩‍👧 punch":        "👨‍👩‍👧P",
		" ":                  "",
	} {
		assert.Equal(t, expected, tierstyle.GetInitials(name), "name %q", name)
	}
}
