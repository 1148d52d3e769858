package preview

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/png"
	"math"

	"sipdex/server/internal/artwork"
	"sipdex/server/internal/canvas"
	"sipdex/server/internal/tierstyle"
	"sipdex/server/internal/typeset"
)

// minCaptionedTileSize is the smallest tile, in pixels, on which a name is legible.
const minCaptionedTileSize = 76

func drawTile(target *canvas.Canvas, entry Entry, box canvas.Box) error {
	outline := box.Outline(box.Width * 0.2)
	target.Fill(outline, canvas.Solid(getTintColor(entry).WithAlpha(0.26)))

	captionSize := math.Round(5 + box.Width*0.085)
	var caption []typeset.Line
	if box.Width >= minCaptionedTileSize {
		caption = typeset.Layout(entry.Name, (box.Width-8)/captionSize, 1)
	}
	captionHeight := float64(len(caption)) * math.Round(captionSize*1.6)
	pictureSize := box.Width - captionHeight
	pictureBox := canvas.Box{X: box.X + math.Floor(captionHeight/2), Y: box.Y, Width: pictureSize, Height: pictureSize}

	switch {
	case entry.Thumbnail != nil:
		if err := drawPNG(target, entry.Thumbnail, canvas.Square(pictureBox.Center(), pictureSize*0.88), pictureSize*0.12); err != nil {
			return fmt.Errorf("draw thumbnail of %q: %w", entry.Name, err)
		}
	case entry.Artwork != nil:
		drawArtwork(target, *entry.Artwork, pictureBox)
	default:
		drawInitials(target, entry.Name, pictureBox)
	}

	captionY := box.Y + pictureSize
	if len(caption) > 0 {
		target.Fill(outline, func(point canvas.Point) canvas.Color {
			if point.Y < captionY {
				return canvas.Color{}
			}
			return backgroundColor.WithAlpha(0.6)
		})
		drawCenteredText(target, caption, canvas.Point{X: box.Center().X, Y: captionY + captionHeight/2}, captionSize, textColor)
	}
	return nil
}

func getTintColor(entry Entry) canvas.Color {
	if entry.Artwork != nil {
		return artwork.GetPrimaryColor(*entry.Artwork)
	}
	color, _ := canvas.ParseHex(tierstyle.CustomFlavorColor)
	return color
}

// drawArtwork draws at the final size, which is faster than decoding and shrinking stored artwork.
func drawArtwork(target *canvas.Canvas, flavor artwork.Flavor, box canvas.Box) {
	picture := artwork.Draw(flavor, int(box.Width))
	draw.Draw(target.Image, picture.Rect.Add(image.Pt(int(box.X), int(box.Y))), picture, image.Point{}, draw.Over)
}

// drawPNG centers the whole image in the square box.
func drawPNG(target *canvas.Canvas, content []byte, box canvas.Box, cornerRadius float64) error {
	source, err := png.Decode(bytes.NewReader(content))
	if err != nil {
		return err
	}
	picture := canvas.ConvertToRGBA(source)
	size := picture.Rect.Size()
	scale := box.Width / float64(max(size.X, size.Y))
	width, height := math.Ceil(float64(size.X)*scale), math.Ceil(float64(size.Y)*scale)
	for float64(picture.Rect.Dx()) > 2*width {
		picture = canvas.Halve(picture)
	}
	center := box.Center()
	pictureBox := canvas.Box{X: math.Round(center.X - width/2), Y: math.Round(center.Y - height/2), Width: width, Height: height}
	target.Fill(pictureBox.Outline(min(cornerRadius, width/2, height/2)), canvas.Bitmap(picture, pictureBox))
	return nil
}

// drawInitials draws a drink instead if the fonts do not cover the initials.
func drawInitials(target *canvas.Canvas, name string, box canvas.Box) {
	lines := typeset.Layout(tierstyle.GetInitials(name), typeset.Unlimited, 1)
	if len(lines) == 0 {
		artwork.DrawIcon(target, "cup-with-straw", canvas.Square(box.Center(), box.Width*0.6))
		return
	}
	fontSize := box.Width * min(0.4, 0.8/lines[0].Width)
	drawCenteredText(target, lines, box.Center(), fontSize, primaryColor)
}
