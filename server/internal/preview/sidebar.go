package preview

import (
	"fmt"
	"slices"
	"strings"

	"sipdex/server/internal/artwork"
	"sipdex/server/internal/canvas"
	"sipdex/server/internal/tierstyle"
	"sipdex/server/internal/typeset"
)

// genericTitle replaces a name that the fonts cannot draw. It is English, because one
// preview serves visitors of every language.
const genericTitle = "Tier list"

var titleBox = canvas.Box{X: 40, Y: 112, Width: 372, Height: 214}

// featuredBoxes are for the first, second and third flavor.
var featuredBoxes = []canvas.Box{
	{X: 81, Y: 336, Width: 270, Height: 270},
	{X: -2, Y: 388, Width: 196, Height: 196},
	{X: 236, Y: 388, Width: 196, Height: 196},
}

// drawSidebar draws the background, the logo, the title and the highest-ranked flavors.
func drawSidebar(target *canvas.Canvas, list TierList) error {
	featured := getFeaturedFlavors(list)
	target.Clear(backgroundColor)
	target.FillGlow(canvas.Point{X: 216, Y: 510}, 300, 320, artwork.GetPrimaryColor(featured[0]).WithAlpha(0.4))

	if err := drawPNG(target, tierstyle.Logo, canvas.Box{X: titleBox.X, Y: 36, Width: 52, Height: 52}, 15); err != nil {
		return fmt.Errorf("draw logo: %w", err)
	}
	wordmark := typeset.Layout("Sipdex", typeset.Unlimited, 1)[0]
	target.Fill(wordmark.AlignLeft(canvas.Point{X: titleBox.X + 66, Y: 73}, 30), canvas.Solid(primaryColor))

	lines, fontSize := layoutTitle(list.Name)
	for index, line := range lines {
		baseline := canvas.Point{X: titleBox.X, Y: titleBox.Y + fontSize*(0.9+titleLineHeight*float64(index))}
		if line.IsRightToLeft {
			baseline.X += titleBox.Width - line.Width*fontSize
		}
		target.Fill(line.AlignLeft(baseline, fontSize), canvas.Solid(textColor))
	}

	for index, flavor := range slices.Backward(featured) {
		drawArtwork(target, flavor, featuredBoxes[index])
	}
	return nil
}

// getFeaturedFlavors returns the highest-ranked flavors that are shown as artwork, or else a
// Sipdex can. Thumbnails are too small for the sidebar.
func getFeaturedFlavors(list TierList) []artwork.Flavor {
	var flavors []artwork.Flavor
	for _, tier := range tierstyle.Tiers {
		for _, entry := range list.Rows[tier.Letter] {
			if entry.Artwork != nil && entry.Thumbnail == nil && len(flavors) < len(featuredBoxes) {
				flavors = append(flavors, *entry.Artwork)
			}
		}
	}
	if len(flavors) == 0 {
		return []artwork.Flavor{{Category: "energy", BrandName: "Sipdex"}}
	}
	return flavors
}

const (
	titleLineHeight  = 1.14
	maxTitleFontSize = 62
	minTitleFontSize = 30
)

// layoutTitle returns the largest font size at which name fits without a break inside a word, or
// else the smallest size.
func layoutTitle(name string) (lines []typeset.Line, fontSize float64) {
	if len(typeset.Layout(name, typeset.Unlimited, 1)) == 0 {
		name = genericTitle
	}
	widestWord := 0.0
	for word := range strings.FieldsSeq(name) {
		widestWord = max(widestWord, typeset.GetMaxWidth(typeset.Layout(word, typeset.Unlimited, 1)))
	}
	for fontSize = maxTitleFontSize; ; fontSize -= 4 {
		maxWidth, maxLineCount := titleBox.Width/fontSize, int(titleBox.Height/fontSize/titleLineHeight)
		if fontSize <= minTitleFontSize {
			return typeset.Layout(name, maxWidth, maxLineCount), fontSize
		}
		if lines = typeset.Layout(name, maxWidth, maxLineCount+1); len(lines) <= maxLineCount && widestWord < maxWidth {
			return lines, fontSize
		}
	}
}
