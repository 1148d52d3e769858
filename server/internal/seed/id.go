package seed

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	accentsAndApostrophes = regexp.MustCompile(`[\p{Mn}'’]`)
	asciiWord             = regexp.MustCompile(`[a-z0-9]+`)
)

// buildID joins the words of the names with hyphens, in lower-case ASCII. Users' records refer
// to these ids, so the result for a given name must never change.
func buildID(names ...string) string {
	text := norm.NFD.String(strings.ToLower(strings.Join(names, " ")))
	text = accentsAndApostrophes.ReplaceAllString(strings.ReplaceAll(text, "ß", "ss"), "")
	return strings.Join(asciiWord.FindAllString(text, -1), "-")
}
