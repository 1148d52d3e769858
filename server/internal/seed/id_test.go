package seed

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestBuildID(t *testing.T) {
	for expected, names := range map[string][]string{
		"holy-lions-lemonade":            {"HOLY", "Lion's Lemonade"},
		"mullermilch-weisse-schoko":      {"Müllermilch", "Weiße Schoko"},
		"liquid-i-v-pina-colada":         {"Liquid I.V.", "Piña Colada"},
		"barebells-cookies-cream":        {"Barebells", "Cookies & Cream"},
		"monster-ultra-white-zero-ultra": {"Monster", "Ultra White (Zero Ultra)"},
	} {
		assert.Equal(t, expected, buildID(names...))
	}
}
