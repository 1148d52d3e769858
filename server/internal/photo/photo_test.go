package photo_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"io"
	"slices"
	"testing"

	"github.com/gen2brain/webp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/photo"
)

type encodeFunc func(io.Writer, image.Image) error

func encodeJPEG(writer io.Writer, source image.Image) error { return jpeg.Encode(writer, source, nil) }
func encodeWebP(writer io.Writer, source image.Image) error { return webp.Encode(writer, source) }
func encodeGIF(writer io.Writer, source image.Image) error  { return gif.Encode(writer, source, nil) }

func encodeAnimatedWebP(writer io.Writer, source image.Image) error {
	frames := []image.Image{source, image.NewNRGBA(source.Bounds())}
	return webp.EncodeAll(writer, &webp.WEBP{Image: frames, Delay: []int{100, 100}})
}

var supportedFormats = map[string]encodeFunc{"JPEG": encodeJPEG, "PNG": png.Encode, "WebP": encodeWebP}

// createImage returns a white image whose top left quarter is black.
func createImage(width, height int) image.Image {
	result := image.NewNRGBA(image.Rect(0, 0, width, height))
	draw.Draw(result, result.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(result, image.Rect(0, 0, width/2, height/2), image.Black, image.Point{}, draw.Src)
	return result
}

func createFile(tb testing.TB, encode encodeFunc, source image.Image) []byte {
	tb.Helper()
	var buffer bytes.Buffer
	require.NoError(tb, encode(&buffer, source))
	return buffer.Bytes()
}

// createExifJPEG returns a 64 × 32 JPEG file whose EXIF segment has an orientation and an address.
func createExifJPEG(tb testing.TB, header string, byteOrder binary.AppendByteOrder, orientation uint16) []byte {
	tb.Helper()
	exif := byteOrder.AppendUint32([]byte("Exif\x00\x00"+header), 8)
	for _, value := range []uint16{1, 0x0112, 3} {
		exif = byteOrder.AppendUint16(exif, value)
	}
	exif = byteOrder.AppendUint16(byteOrder.AppendUint32(exif, 1), orientation)
	exif = append(exif, "\x00\x00\x00\x00\x00\x00Home address"...)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(exif)+2))
	file := createFile(tb, encodeJPEG, createImage(64, 32))
	return slices.Concat(file[:2], segmentHeader, exif, file[2:])
}

func convertFile(t *testing.T, content []byte) (full, thumbnail image.Image) {
	t.Helper()
	result, err := photo.Convert(bytes.NewReader(content))
	require.NoError(t, err)
	frames, err := webp.DecodeAll(bytes.NewReader(result.WebP))
	require.NoError(t, err)
	thumbnail, err = png.Decode(bytes.NewReader(result.Thumbnail))
	require.NoError(t, err)
	return frames.Image[0], thumbnail
}

func getBrightness(source image.Image, x, y int) uint32 {
	brightness, _, _, _ := color.GrayModel.Convert(source.At(x, y)).RGBA()
	return brightness >> 8
}

func TestConvertShrinksBothFilesInProportion(t *testing.T) {
	for name, encode := range supportedFormats {
		t.Run(name, func(t *testing.T) {
			full, thumbnail := convertFile(t, createFile(t, encode, createImage(800, 200)))

			assert.Equal(t, image.Pt(720, 180), full.Bounds().Size())
			assert.Equal(t, image.Pt(96, 24), thumbnail.Bounds().Size())
		})
	}
}

func TestConvertDoesNotEnlarge(t *testing.T) {
	full, _ := convertFile(t, createFile(t, png.Encode, createImage(40, 60)))

	assert.Equal(t, image.Pt(40, 60), full.Bounds().Size())
}

func TestConvertKeepsWhiteWhite(t *testing.T) {
	for name, encode := range supportedFormats {
		full, _ := convertFile(t, createFile(t, encode, createImage(64, 64)))

		assert.GreaterOrEqual(t, getBrightness(full, 56, 56), uint32(253), name)
	}
}

func TestConvertKeepsTransparency(t *testing.T) {
	expected := color.NRGBA{R: 255, A: 128}
	source := image.NewNRGBA(image.Rect(0, 0, 16, 16))
	draw.Draw(source, source.Rect, image.NewUniform(expected), image.Point{}, draw.Src)
	for name, encode := range map[string]encodeFunc{"PNG": png.Encode, "WebP": encodeWebP} {
		full, _ := convertFile(t, createFile(t, encode, source))

		red, _, _, alpha := full.At(8, 8).RGBA()
		assert.InDelta(t, 128, alpha>>8, 1, name)
		assert.InDelta(t, 128, red>>8, 4, "premultiplied red of %s", name)
	}
}

func TestConvertAppliesExifOrientation(t *testing.T) {
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)
	for orientation, expected := range map[uint16]struct{ size, blackPoint image.Point }{
		1: {landscape, image.Pt(4, 4)},
		2: {landscape, image.Pt(60, 4)},
		3: {landscape, image.Pt(60, 28)},
		4: {landscape, image.Pt(4, 28)},
		5: {portrait, image.Pt(4, 4)},
		6: {portrait, image.Pt(28, 4)},
		7: {portrait, image.Pt(28, 60)},
		8: {portrait, image.Pt(4, 60)},
	} {
		for header, byteOrder := range map[string]binary.AppendByteOrder{"MM\x00*": binary.BigEndian, "II*\x00": binary.LittleEndian} {
			t.Run(fmt.Sprint(orientation, byteOrder), func(t *testing.T) {
				actual, _ := convertFile(t, createExifJPEG(t, header, byteOrder, orientation))

				assert.Equal(t, expected.size, actual.Bounds().Size())
				assert.Less(t, getBrightness(actual, expected.blackPoint.X, expected.blackPoint.Y), uint32(20))
			})
		}
	}
}

func TestConvertIgnoresUnreadableExifData(t *testing.T) {
	// The header and the values disagree on the byte order, so the directory offset is out of range.
	actual, _ := convertFile(t, createExifJPEG(t, "II*\x00", binary.BigEndian, 6))

	assert.Equal(t, image.Pt(64, 32), actual.Bounds().Size())
}

func TestConvertDropsMetadata(t *testing.T) {
	actual, err := photo.Convert(bytes.NewReader(createExifJPEG(t, "MM\x00*", binary.BigEndian, 1)))

	require.NoError(t, err)
	assert.NotContains(t, string(actual.WebP)+string(actual.Thumbnail), "Home address")
}

func TestHashDependsOnlyOnTheContent(t *testing.T) {
	computeHash := func(width int) string {
		result, err := photo.Convert(bytes.NewReader(createFile(t, png.Encode, createImage(width, 16))))
		require.NoError(t, err)
		return result.Hash
	}
	expected := computeHash(16)

	assert.Equal(t, expected, computeHash(16))
	assert.NotEqual(t, expected, computeHash(18))
}

func TestConvertRefusesAFileWithItsCause(t *testing.T) {
	source := createImage(64, 64)
	pngFile, webPFile := createFile(t, png.Encode, source), createFile(t, encodeWebP, source)
	oversizedHeader := slices.Clone(pngFile)
	binary.BigEndian.PutUint32(oversizedHeader[16:], 10_000)
	binary.BigEndian.PutUint32(oversizedHeader[20:], 5_001)
	binary.BigEndian.PutUint32(oversizedHeader[29:], crc32.ChecksumIEEE(oversizedHeader[12:29]))

	for name, test := range map[string]struct {
		content  []byte
		expected error
	}{
		"empty":           {nil, photo.ErrNotAnImage},
		"text":            {[]byte("brand,name\n"), photo.ErrNotAnImage},
		"GIF":             {createFile(t, encodeGIF, source), photo.ErrNotAnImage},
		"animated WebP":   {createFile(t, encodeAnimatedWebP, source), photo.ErrNotAnImage},
		"truncated PNG":   {pngFile[:len(pngFile)/2], photo.ErrCorrupt},
		"truncated WebP":  {webPFile[:len(webPFile)/2], photo.ErrCorrupt},
		"too many bytes":  {make([]byte, photo.MaxFileSize+1), photo.ErrFileTooLarge},
		"too many pixels": {oversizedHeader, photo.ErrTooManyPixels},
	} {
		t.Run(name, func(t *testing.T) {
			_, actual := photo.Convert(bytes.NewReader(test.content))

			assert.ErrorIs(t, actual, test.expected)
		})
	}
}
