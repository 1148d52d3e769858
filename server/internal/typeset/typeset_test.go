package typeset_test

import (
	"math/rand/v2"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/typeset"
)

func layoutLine(t *testing.T, text string) typeset.Line {
	t.Helper()
	lines := typeset.Layout(text, typeset.Unlimited, 1)
	require.Len(t, lines, 1, "text %q", text)
	return lines[0]
}

func TestLayoutDrawsTheEmbeddedScripts(t *testing.T) {
	for _, text := range []string{"Col·lecció ß", "Вкус", "Γεύση", "שלום", "مشروب", "🔥", "❤️", "👍🏽", "🇩🇪"} {
		assert.NotEmpty(t, layoutLine(t, text).Outline, "text %q", text)
	}
}

func TestLayoutReturnsNoLinesInsteadOfMissingGlyphs(t *testing.T) {
	for _, text := range []string{"抹茶", "Matcha 抹", "स्वाद", "", " \n"} {
		assert.Empty(t, typeset.Layout(text, typeset.Unlimited, 1), "text %q", text)
	}
}

func TestEmojiSequenceIsOneGlyph(t *testing.T) {
	assert.InDelta(t, layoutLine(t, "🔥").Width, layoutLine(t, "👨‍👩‍👧").Width, 0.01)
}

func TestKeycapEmojiIsDrawnAsItsDigit(t *testing.T) {
	assert.Equal(t, layoutLine(t, "1"), layoutLine(t, "1️⃣"))
}

func TestSpaceAfterAnEmojiHasTheUsualWidth(t *testing.T) {
	assert.InDelta(t, layoutLine(t, "A 🔥").Width, layoutLine(t, "🔥 A").Width, 0.1)
}

func TestRightToLeftParagraphStartsOnTheRight(t *testing.T) {
	expected := layoutLine(t, "L").Outline[0]

	actual := layoutLine(t, "שלום L")

	assert.True(t, actual.IsRightToLeft)
	assert.Equal(t, expected, actual.Outline[0], "the last word is the leftmost")
}

func TestLongTextIsCutToTheLimits(t *testing.T) {
	actual := typeset.Layout(strings.Repeat("Mango ", 50), 8, 3)

	assert.Len(t, actual, 3)
	assert.LessOrEqual(t, typeset.GetMaxWidth(actual), 8.0)
}

func TestControlCharacterIsDrawnAsASpace(t *testing.T) {
	assert.Equal(t, layoutLine(t, "a b"), layoutLine(t, "a\x1cb"))
}

func TestAnyMixOfScriptsAndInvisibleCharactersIsLaidOut(t *testing.T) {
	characters := []rune("aW .1(🔥❤👍🏽🇩🇪שלمش\x1c\u00ad\u0301\u200b\u200d\u200f\u2028\u202e\u2066\u2069\u20e3\ufe0f")
	random := rand.New(rand.NewPCG(1, 2))
	for range 1000 {
		text := make([]rune, 1+random.IntN(30))
		for index := range text {
			text[index] = characters[random.IntN(len(characters))]
		}

		require.NotPanics(t, func() { typeset.Layout(string(text), 5, 2) }, "text %+q", string(text))
	}
}

func TestConcurrentLayoutsAgree(t *testing.T) {
	const text = "Mango 🔥 مشروب"
	expected := typeset.Layout(text, 4, 3)
	var layouts sync.WaitGroup
	for range 50 {
		layouts.Go(func() { assert.Equal(t, expected, typeset.Layout(text, 4, 3)) })
	}
	layouts.Wait()
}
