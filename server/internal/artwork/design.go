package artwork

import (
	"crypto/sha256"
	"slices"

	"sipdex/server/internal/canvas"
)

type (
	point = canvas.Point
	color = canvas.Color
)

// design is the set of choices that a flavor's inputs make.
type design struct {
	brandName          string
	primary, secondary color
	// iconNames are distinct and all embedded.
	iconNames   []string
	pattern     pattern
	emblemShape emblemShape
	// mirror is 1 or -1, and multiplies the pattern's x.
	mirror float64
}

func newDesign(flavor Flavor) *design {
	colors := getColors(flavor)
	digest := sha256.Sum256([]byte(flavor.ID))
	result := &design{
		brandName:   flavor.BrandName,
		primary:     deepenForWhiteInk(colors[0]),
		secondary:   getDarkerShade(colors[0]),
		pattern:     patterns[int(digest[0])%len(patterns)],
		emblemShape: emblemShapes[int(digest[1])%len(emblemShapes)],
		mirror:      float64(digest[2]%2)*2 - 1,
	}
	if len(colors) > 1 {
		result.secondary = colors[1]
	}
	for _, tag := range flavor.getVisibleTags() {
		if HasIcon(tag.Icon) && !slices.Contains(result.iconNames, tag.Icon) {
			result.iconNames = append(result.iconNames, tag.Icon)
		}
	}
	return result
}

// getColors returns the tags' colors, or the category's color if there is none.
func getColors(flavor Flavor) []color {
	var colors []color
	for _, tag := range flavor.getVisibleTags() {
		if tagColor, isValid := canvas.ParseHex(tag.Color); isValid {
			colors = append(colors, tagColor)
		}
	}
	if len(colors) == 0 {
		return []color{getContainer(flavor.Category).defaultColor}
	}
	return colors
}

// deepenForWhiteInk darkens a mid-tone until white type is legible on it, because dark type looks
// dull there. A light color stays as it is.
func deepenForWhiteInk(background color) color {
	if canvas.Contrast(background, canvas.White) < 2.2 {
		return background
	}
	return darkenToContrast(background, canvas.White, minInkContrast+0.2)
}

func darkenToContrast(base, lightColor color, contrast float64) color {
	result := base
	for amount := 0.03; amount < 1 && canvas.Contrast(result, lightColor) < contrast; amount += 0.03 {
		result = base.Darken(amount)
	}
	return result
}

// getDarkerShade keeps a bright color bright, and deepens its hue instead.
func getDarkerShade(base color) color {
	return base.Darken(0.5).WithPeak(base.Peak() * canvas.Lerp(0.62, 0.9, canvas.Smoothstep(0.6, 1, base.Peak())))
}

// getCapColor brightens a dark color, which would vanish on a dark tile.
func getCapColor(base color) color {
	return base.WithPeak(max(base.Peak(), 0.62))
}

// mixVividly interpolates two colors and restores the chroma that opposite hues cancel, so that
// red and green meet in orange instead of brown.
func mixVividly(first, second color, ratio float64) color {
	getRange := func(c color) (low, high float64) { return min(c.R, c.G, c.B), max(c.R, c.G, c.B) }
	mixed := first.Mix(second, ratio)
	firstLow, firstHigh := getRange(first)
	secondLow, secondHigh := getRange(second)
	mixedLow, mixedHigh := getRange(mixed)

	high := canvas.Lerp(firstHigh, secondHigh, ratio)
	chroma := high - canvas.Lerp(firstLow, secondLow, ratio)
	gain := min(1.8, chroma/max(mixedHigh-mixedLow, 0.001))
	stretch := func(channel float64) float64 { return max(0, high-(mixedHigh-channel)*gain) }
	return color{R: stretch(mixed.R), G: stretch(mixed.G), B: stretch(mixed.B), A: 1}
}
