// Package photo converts a curator's image file into the files that the server stores.
package photo

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.Decode.
	"image/png"
	"io"

	"github.com/gen2brain/webp"
	"golang.org/x/image/draw"

	"sipdex/server/internal/canvas"
)

// Limits of the input.
const (
	MaxFileSize   = 20_000_000
	MaxPixelCount = 50_000_000
)

// The longer side of each output in pixels. A smaller input is not enlarged.
const (
	Size          = 720
	ThumbnailSize = 96
)

// The causes for which Convert refuses a file.
var (
	ErrFileTooLarge  = errors.New("file is too large")
	ErrTooManyPixels = errors.New("image has too many pixels")
	ErrNotAnImage    = errors.New("file is not a still JPEG, PNG or WebP image")
	ErrCorrupt       = errors.New("image data is corrupt or truncated")
)

// Photo is a converted image. Its files keep transparency and have no metadata.
type Photo struct {
	// Hash is 16 hexadecimal digits that identify the content of WebP.
	Hash string
	WebP []byte
	// Thumbnail is an uncompressed PNG file, because a link preview decodes hundreds of them.
	Thumbnail []byte
}

// Convert reads a JPEG, PNG or WebP file, applies the EXIF orientation of a JPEG or WebP file, and
// resizes it.
func Convert(reader io.Reader) (Photo, error) {
	content, err := io.ReadAll(io.LimitReader(reader, MaxFileSize+1))
	if err != nil {
		return Photo{}, fmt.Errorf("read image: %w", err)
	}
	if len(content) > MaxFileSize {
		return Photo{}, fmt.Errorf("%w: the limit is %d MB", ErrFileTooLarge, MaxFileSize/1_000_000)
	}
	source, err := decodeImage(content)
	if err != nil {
		return Photo{}, err
	}
	resized := applyOrientation(shrinkToFit(source, Size), readJPEGOrientation(content))

	encoded, err := canvas.EncodeWebP(resized)
	if err != nil {
		return Photo{}, err
	}
	var thumbnail bytes.Buffer
	thumbnailEncoder := png.Encoder{CompressionLevel: png.NoCompression}
	if err := thumbnailEncoder.Encode(&thumbnail, shrinkToFit(resized, ThumbnailSize)); err != nil {
		return Photo{}, fmt.Errorf("encode thumbnail: %w", err)
	}
	digest := sha256.Sum256(encoded)
	return Photo{Hash: hex.EncodeToString(digest[:8]), WebP: encoded, Thumbnail: thumbnail.Bytes()}, nil
}

// decodeImage checks the header before it allocates pixels.
func decodeImage(content []byte) (image.Image, error) {
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	if format != "jpeg" && format != "png" && format != "webp" || isAnimatedWebP(content) {
		return nil, ErrNotAnImage
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	pixelCount := config.Width * config.Height
	if pixelCount > MaxPixelCount {
		return nil, fmt.Errorf("%w: %d × %d exceeds %d megapixels", ErrTooManyPixels, config.Width, config.Height, MaxPixelCount/1_000_000)
	}
	if pixelCount == 0 {
		return nil, fmt.Errorf("%w: its size is %d × %d", ErrCorrupt, config.Width, config.Height)
	}
	source, err := decodePixels(content, format)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	return source, nil
}

func decodePixels(content []byte, format string) (image.Image, error) {
	if format != "webp" {
		source, _, err := image.Decode(bytes.NewReader(content))
		return source, err
	}
	// webp.Decode returns limited-range YCbCr, which Go reads as full range: white turns gray.
	frames, err := webp.DecodeAll(bytes.NewReader(content), webp.Options{AutoRotate: true})
	if err != nil {
		return nil, err
	}
	// The decoder reports a truncated file as having no frames.
	if len(frames.Image) == 0 {
		return nil, io.ErrUnexpectedEOF
	}
	return frames.Image[0], nil
}

// isAnimatedWebP reads the flags of the extended header. The frames of an animation would multiply
// the memory that MaxPixelCount allows.
func isAnimatedWebP(content []byte) bool {
	const flagsOffset, animationFlag = 20, 0x02
	return len(content) > flagsOffset && string(content[8:16]) == "WEBPVP8X" && content[flagsOffset]&animationFlag != 0
}

func shrinkToFit(source image.Image, maxSize int) *image.RGBA {
	size := source.Bounds().Size()
	longerSide := max(size.X, size.Y)
	targetSide := min(maxSize, longerSide)
	result := image.NewRGBA(image.Rect(0, 0, max(1, size.X*targetSide/longerSide), max(1, size.Y*targetSide/longerSide)))
	draw.CatmullRom.Scale(result, result.Rect, source, source.Bounds(), draw.Src, nil)
	return result
}
