// Package typeset turns text into outlines with embedded fonts: Latin, Greek, Cyrillic, Arabic,
// Hebrew and monochrome emoji. Its functions are safe for concurrent use.
package typeset

import (
	"bytes"
	"cmp"
	"embed"
	"fmt"
	"slices"
	"strings"
	"sync"
	"unicode"

	"github.com/go-text/typesetting/di"
	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/shaping"
	"golang.org/x/image/math/fixed"
	"golang.org/x/text/unicode/bidi"
)

//go:embed fonts/*.ttf
var fontFiles embed.FS

// In fallback order. All have TrueType outlines.
var fontNames = []string{"Inter-ExtraBold", "NotoSansHebrew-ExtraBold", "IBMPlexSansArabic-Bold", "NotoEmoji-Bold"}

// shapingSize is large enough that the shaper's fixed-point rounding is invisible.
const shapingSize = 256

// maxSpaceAdvance narrows the emoji font's space, which is as wide as an emoji.
const maxSpaceAdvance = fixed.Int26_6(shapingSize / 4 * 64)

// Unlimited is a maxWidth at which no text wraps.
const Unlimited = 10_000

// Layout wraps text into at most maxLineCount lines of maxWidth em, and ends it with an ellipsis
// if it is longer. It returns no lines if text is blank or has a character that no font covers.
func Layout(text string, maxWidth float64, maxLineCount int) []Line {
	runes := []rune(normalizeText(text))
	if len(runes) == 0 {
		return nil
	}
	setter := getTypesetter()
	setter.mutex.Lock()
	defer setter.mutex.Unlock()

	direction := getBaseDirection(runes)
	runs := setter.shapeRuns(runes, direction)
	if slices.ContainsFunc(runs, hasMissingGlyph) {
		return nil
	}
	config := shaping.WrapConfig{
		Direction:          direction,
		TruncateAfterLines: maxLineCount,
		Truncator:          setter.shapeRuns([]rune("…"), direction)[0],
	}
	wrappedLines, _ := setter.wrapper.WrapParagraph(config, int(maxWidth*shapingSize), runes, shaping.NewSliceIterator(runs))
	lines := make([]Line, len(wrappedLines))
	for index, lineRuns := range wrappedLines {
		slices.SortFunc(lineRuns, func(a, b shaping.Output) int { return cmp.Compare(a.VisualIndex, b.VisualIndex) })
		lines[index] = traceLine(lineRuns)
		lines[index].IsRightToLeft = direction == di.DirectionRTL
	}
	return lines
}

// typesetter holds the library's caches, none of which is safe for concurrent use.
type typesetter struct {
	mutex     sync.Mutex
	faces     []*font.Face
	segmenter shaping.Segmenter
	shaper    shaping.HarfbuzzShaper
	wrapper   shaping.LineWrapper
}

var getTypesetter = sync.OnceValue(func() *typesetter {
	setter := &typesetter{}
	for _, name := range fontNames {
		face, err := loadFace(name)
		if err != nil {
			panic(fmt.Errorf("load embedded font %q: %w", name, err))
		}
		setter.faces = append(setter.faces, face)
	}
	return setter
})

func loadFace(name string) (*font.Face, error) {
	content, err := fontFiles.ReadFile("fonts/" + name + ".ttf")
	if err != nil {
		return nil, err
	}
	return font.ParseTTF(bytes.NewReader(content))
}

// ResolveFace implements shaping.Fontmap.
func (t *typesetter) ResolveFace(character rune) *font.Face {
	for _, face := range t.faces {
		if _, isCovered := face.NominalGlyph(character); isCovered {
			return face
		}
	}
	return t.faces[0]
}

func (t *typesetter) shapeRuns(runes []rune, direction di.Direction) []shaping.Output {
	input := shaping.Input{Text: runes, RunEnd: len(runes), Direction: direction, Size: fixed.I(shapingSize)}
	var runs []shaping.Output
	for _, segment := range t.segmenter.Split(input, t) {
		run := t.shaper.Shape(segment)
		for index := range run.Glyphs {
			if glyph := &run.Glyphs[index]; runes[glyph.TextIndex()] == ' ' {
				glyph.Advance = min(glyph.Advance, maxSpaceAdvance)
			}
		}
		run.RecomputeAdvance()
		runs = append(runs, run)
	}
	return runs
}

func hasMissingGlyph(run shaping.Output) bool {
	return slices.ContainsFunc(run.Glyphs, func(glyph shaping.Glyph) bool { return glyph.GlyphID == 0 })
}

// getBaseDirection returns the direction of the first strongly directional character.
func getBaseDirection(runes []rune) di.Direction {
	for _, character := range runes {
		properties, _ := bidi.LookupRune(character)
		class := properties.Class()
		if class == bidi.R || class == bidi.AL {
			return di.DirectionRTL
		}
		if class == bidi.L {
			break
		}
	}
	return di.DirectionLTR
}

// A keycap emoji's digit and frame come from different fonts, so the frame would be an empty box.
var keycapRemover = strings.NewReplacer("\uFE0F\u20E3", "", "\u20E3", "")

// normalizeText separates words by single spaces. Control characters count as spaces, because some
// of them end a paragraph, and the shaper accepts only one.
func normalizeText(text string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(keycapRemover.Replace(text), isSeparator), " ")
}
