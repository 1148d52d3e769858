package photo

import (
	"bytes"
	"encoding/binary"
	"image"
)

// orientation is the operation that makes a stored image upright: flip it, then transpose it.
type orientation struct{ flipX, flipY, transpose bool }

// orientations has the EXIF values that need an operation.
var orientations = map[uint16]orientation{
	2: {flipX: true},
	3: {flipX: true, flipY: true},
	4: {flipY: true},
	5: {transpose: true},
	6: {flipY: true, transpose: true},
	7: {flipX: true, flipY: true, transpose: true},
	8: {flipX: true, transpose: true},
}

func applyOrientation(source *image.RGBA, operation orientation) *image.RGBA {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	bounds := image.Rect(0, 0, width, height)
	if operation.transpose {
		bounds = image.Rect(0, 0, height, width)
	}
	result := image.NewRGBA(bounds)
	for y := range height {
		for x := range width {
			targetX, targetY := x, y
			if operation.flipX {
				targetX = width - 1 - x
			}
			if operation.flipY {
				targetY = height - 1 - y
			}
			if operation.transpose {
				targetX, targetY = targetY, targetX
			}
			result.SetRGBA(targetX, targetY, source.RGBAAt(x, y))
		}
	}
	return result
}

// readJPEGOrientation returns no operation if content is no JPEG file or has no readable EXIF data.
func readJPEGOrientation(content []byte) orientation {
	const applicationMarker, startOfScanMarker = 0xE1, 0xDA
	segments, isJPEG := bytes.CutPrefix(content, []byte{0xFF, 0xD8})
	for isJPEG && len(segments) >= 4 && segments[1] != startOfScanMarker {
		end := 2 + int(binary.BigEndian.Uint16(segments[2:]))
		if end < 4 || end > len(segments) {
			break
		}
		tiff, isExif := bytes.CutPrefix(segments[4:end], []byte("Exif\x00\x00"))
		if segments[1] == applicationMarker && isExif {
			return readTIFFOrientation(tiff)
		}
		segments = segments[end:]
	}
	return orientation{}
}

func readTIFFOrientation(tiff []byte) orientation {
	const headerSize, entrySize, orientationTag = 8, 12, 0x0112
	if len(tiff) < headerSize {
		return orientation{}
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		byteOrder = binary.LittleEndian
	}
	directory := tiff[min(int(byteOrder.Uint32(tiff[4:])), len(tiff)):]
	if len(directory) < 2 {
		return orientation{}
	}
	entryCount, entries := int(byteOrder.Uint16(directory)), directory[2:]
	for index := range min(entryCount, len(entries)/entrySize) {
		if entry := entries[index*entrySize:]; byteOrder.Uint16(entry) == orientationTag {
			return orientations[byteOrder.Uint16(entry[8:])]
		}
	}
	return orientation{}
}
