// Package tierstyle holds what the share page and the link preview of a tier list have in common.
package tierstyle

import (
	_ "embed" // For Logo.
	"strings"

	"github.com/go-text/typesetting/segmenter"
)

// Tier is a row of a tier list.
type Tier struct {
	Letter string
	// Color is the background of the letter, as "#RRGGBB".
	Color string
}

// Tiers are in rank order.
var Tiers = []Tier{
	{"S", "#FF8A8A"},
	{"A", "#FFB870"},
	{"B", "#FFE070"},
	{"C", "#B8E986"},
	{"D", "#86D7F7"},
	{"F", "#C7ADF8"},
}

// CustomFlavorColor tints the tile of a flavor that is not in the catalog.
const CustomFlavorColor = "#4D9BF0"

// Logo is the app icon as a PNG file of 96 pixels.
//
//go:embed logo.png
var Logo []byte

// GetInitials returns the first character of the first two words of name, in upper case. An emoji
// sequence or a letter with combining marks counts as one character.
func GetInitials(name string) string {
	words := strings.Fields(name)
	var initials []rune
	var textSegmenter segmenter.Segmenter
	for _, word := range words[:min(len(words), 2)] {
		textSegmenter.Init([]rune(word))
		if graphemes := textSegmenter.GraphemeIterator(); graphemes.Next() {
			initials = append(initials, graphemes.Grapheme().Text...)
		}
	}
	return strings.ToUpper(string(initials))
}
