// Package preview draws the image that chat and social apps show for a tier list's link.
package preview

import (
	"bytes"
	"fmt"
	"image/jpeg"

	"sipdex/server/internal/artwork"
	"sipdex/server/internal/canvas"
	"sipdex/server/internal/tierstyle"
	"sipdex/server/internal/typeset"
)

// The size of a preview in pixels.
const (
	Width  = 1200
	Height = 630
)

// jpegQuality keeps the densest preview below the 300 KB that WhatsApp accepts.
const jpegQuality = 88

// TierList is the content of a preview.
type TierList struct {
	Name string
	// Rows maps a tier's letter to its entries. A missing tier is drawn empty.
	Rows map[string][]Entry
}

// Entry is one tile. It shows Thumbnail if set, else Artwork if set, else the initials of Name.
type Entry struct {
	Name string
	// Artwork is nil for a custom flavor.
	Artwork *artwork.Flavor
	// Thumbnail is the PNG thumbnail of a product photo.
	Thumbnail []byte
}

// The app's dark theme.
var (
	backgroundColor = canvas.RGB(0x0B1017)
	rowColor        = canvas.RGB(0x18222E)
	textColor       = canvas.RGB(0xF4F7FA)
	primaryColor    = canvas.RGB(0x9CCAFF)
	tierTextColor   = canvas.RGB(0x1F2933)
)

// Encode returns the preview as a JPEG file. Every entry appears once, in tiles that shrink to fit.
// It is safe for concurrent use.
func Encode(list TierList) ([]byte, error) {
	target := canvas.New(canvas.Box{Width: Width, Height: Height}, 1)
	if err := drawSidebar(target, list); err != nil {
		return nil, err
	}
	if err := drawBoard(target, list); err != nil {
		return nil, err
	}
	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, target.Image, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}

func drawBoard(target *canvas.Canvas, list TierList) error {
	entryCounts := make([]int, len(tierstyle.Tiers))
	for index, tier := range tierstyle.Tiers {
		entryCounts[index] = len(list.Rows[tier.Letter])
	}
	for index, row := range computeLayout(entryCounts) {
		tier := tierstyle.Tiers[index]
		drawRow(target, tier, row.box)
		for entryIndex, entry := range list.Rows[tier.Letter] {
			if err := drawTile(target, entry, row.tiles[entryIndex]); err != nil {
				return err
			}
		}
	}
	return nil
}

func drawRow(target *canvas.Canvas, tier tierstyle.Tier, box canvas.Box) {
	const cornerRadius = 18
	tierColor, _ := canvas.ParseHex(tier.Color)
	target.Fill(box.Outline(cornerRadius), func(point canvas.Point) canvas.Color {
		if point.X < box.X+labelWidth {
			return tierColor
		}
		return rowColor
	})
	center := canvas.Point{X: box.X + labelWidth/2, Y: box.Center().Y}
	drawCenteredText(target, typeset.Layout(tier.Letter, typeset.Unlimited, 1), center, min(38, box.Height*0.7), tierTextColor)
}

func drawCenteredText(target *canvas.Canvas, lines []typeset.Line, center canvas.Point, fontSize float64, color canvas.Color) {
	const lineHeight = 1.12
	for index, line := range lines {
		offsetY := (float64(index) - float64(len(lines)-1)/2) * lineHeight * fontSize
		target.Fill(line.AlignCenter(canvas.Point{X: center.X, Y: center.Y + offsetY}, fontSize), canvas.Solid(color))
	}
}
