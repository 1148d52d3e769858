package canvas_test

import (
	"bytes"
	"image"
	"image/color"
	"testing"

	"github.com/gen2brain/webp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/canvas"
)

func TestEncodeWebPChangesAlphaByAtMostOneLevel(t *testing.T) {
	gradient := image.NewNRGBA(image.Rect(0, 0, 256, 1))
	for alpha := range 256 {
		gradient.SetNRGBA(alpha, 0, color.NRGBA{A: uint8(alpha)})
	}

	content, err := canvas.EncodeWebP(gradient)

	require.NoError(t, err)
	frames, err := webp.DecodeAll(bytes.NewReader(content))
	require.NoError(t, err)
	for expected := range 256 {
		_, _, _, actual := frames.Image[0].At(expected, 0).RGBA()
		assert.InDelta(t, expected, actual>>8, 1)
	}
}
