package canvas_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/stretchr/testify/assert"

	"sipdex/server/internal/canvas"
)

func TestFillMapsUnitsToPixelsWithPartialCoverage(t *testing.T) {
	target := canvas.New(canvas.Box{X: -1, Width: 2, Height: 0.5}, 2)

	target.Fill(canvas.Box{X: -0.25, Width: 0.75, Height: 1}.Outline(0), canvas.Solid(canvas.White))

	for x, expected := range []uint8{0, 128, 255, 0} {
		assert.InDelta(t, expected, target.Image.RGBAAt(x, 0).A, 1, "x = %d", x)
	}
}

func TestFillIgnoresAPathOutsideTheCanvas(t *testing.T) {
	target := canvas.New(canvas.Box{Width: 4, Height: 4}, 1)

	target.Fill(canvas.Circle(canvas.Point{X: -10, Y: 20}, 3), canvas.Solid(canvas.White))

	assert.Equal(t, image.NewRGBA(target.Image.Rect), target.Image)
}

func TestFillBlendsOverThePixelsBelow(t *testing.T) {
	target := canvas.New(canvas.Box{Width: 4, Height: 4}, 1)
	target.Clear(canvas.RGB(0x0000FF))

	target.FillAll(canvas.Solid(canvas.RGB(0xFF0000).WithAlpha(0.2)))

	assert.Equal(t, color.RGBA{R: 51, B: 204, A: 255}, target.Image.RGBAAt(3, 3))
}

func TestBitmapDoesNotDarkenAtATransparentEdge(t *testing.T) {
	source := image.NewRGBA(image.Rect(0, 0, 2, 1))
	source.Set(0, 0, color.White)

	actual := canvas.Bitmap(source, canvas.Box{Width: 2, Height: 1})(canvas.Point{X: 1})

	assert.Equal(t, canvas.White.WithAlpha(0.5), actual)
}

func TestParseHexAcceptsOnlySixDigitsAfterAHash(t *testing.T) {
	for text, expected := range map[string]bool{"#0a60B8": true, "0A60B8": false, "#FFF": false, "#GGGGGG": false, "": false} {
		_, actual := canvas.ParseHex(text)

		assert.Equal(t, expected, actual, "text %q", text)
	}
}

func TestContrastFollowsWCAG(t *testing.T) {
	assert.InDelta(t, 21, canvas.Contrast(canvas.Black, canvas.White), 0.01)
	assert.InDelta(t, 4.54, canvas.Contrast(canvas.White, canvas.RGB(0x767676)), 0.01)
}
