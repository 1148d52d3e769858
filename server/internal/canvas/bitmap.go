package canvas

import (
	"bytes"
	"fmt"
	"image"

	"github.com/gen2brain/webp"
	"golang.org/x/image/draw"
)

// ConvertToRGBA returns a copy of source with premultiplied alpha.
func ConvertToRGBA(source image.Image) *image.RGBA {
	result := image.NewRGBA(source.Bounds())
	draw.Draw(result, result.Rect, source, result.Rect.Min, draw.Src)
	return result
}

// Halve returns source at half its width and height. It averages 2 × 2 pixels, which is much faster
// than a resampling filter.
func Halve(source *image.RGBA) *image.RGBA {
	result := image.NewRGBA(image.Rect(0, 0, (source.Rect.Dx()+1)/2, (source.Rect.Dy()+1)/2))
	draw.ApproxBiLinear.Scale(result, result.Rect, source, source.Rect, draw.Src, nil)
	return result
}

// Bitmap returns a Paint that stretches source over box. Source aliases if it has more than twice
// the pixels per side that box covers.
func Bitmap(source *image.RGBA, box Box) Paint {
	scaleX, scaleY := float64(source.Rect.Dx())/box.Width, float64(source.Rect.Dy())/box.Height
	return func(point Point) Color {
		return sampleBilinear(source, (point.X-box.X)*scaleX, (point.Y-box.Y)*scaleY)
	}
}

// EncodeWebP returns source as lossy WebP with transparency and without metadata.
func EncodeWebP(source image.Image) ([]byte, error) {
	// The encoder reads straight alpha; premultiplied pixels would give dark fringes.
	straight := image.NewNRGBA(source.Bounds())
	draw.Draw(straight, straight.Rect, source, straight.Rect.Min, draw.Src)
	quantizeAlpha(straight)
	var buffer bytes.Buffer
	if err := webp.Encode(&buffer, straight, webp.Options{Quality: 88, Method: 2}); err != nil {
		return nil, fmt.Errorf("encode WebP: %w", err)
	}
	return buffer.Bytes(), nil
}

// quantizeAlpha moves each alpha value by at most 1/255, to a multiple of 3. With more than 192
// distinct values libwebp compresses the alpha plane twice to compare filters, which doubles the
// encoding time.
func quantizeAlpha(target *image.NRGBA) {
	for index := 3; index < len(target.Pix); index += 4 {
		target.Pix[index] = uint8((int(target.Pix[index]) + 1) / 3 * 3)
	}
}

func sampleBilinear(source *image.RGBA, x, y float64) Color {
	left, right, ratioX := getNeighbors(x, source.Rect.Dx())
	top, bottom, ratioY := getNeighbors(y, source.Rect.Dy())
	topRow, bottomRow := source.Pix[top*source.Stride:], source.Pix[bottom*source.Stride:]
	var channels [4]float64
	for index := range channels {
		upper := Lerp(float64(topRow[left*4+index]), float64(topRow[right*4+index]), ratioX)
		lower := Lerp(float64(bottomRow[left*4+index]), float64(bottomRow[right*4+index]), ratioX)
		channels[index] = Lerp(upper, lower, ratioY)
	}
	if channels[3] == 0 {
		return Color{}
	}
	inverseAlpha := 1 / channels[3]
	return Color{min(1, channels[0]*inverseAlpha), min(1, channels[1]*inverseAlpha), min(1, channels[2]*inverseAlpha), channels[3] / 255}
}

// getNeighbors returns the two pixel indexes around position, and the weight of the second.
func getNeighbors(position float64, pixelCount int) (first, second int, ratio float64) {
	position -= 0.5
	if position <= 0 {
		return 0, 0, 0
	}
	first = min(int(position), pixelCount-1)
	return first, min(first+1, pixelCount-1), position - float64(int(position))
}
