// Package artwork draws the picture of a flavor that has no product photo: a container for its
// category, colored and decorated by its tags. Its functions are safe for concurrent use.
package artwork

import (
	"crypto/sha256"
	"encoding/hex"
	"image"
	"strings"

	"sipdex/server/internal/canvas"
)

// Size is the width and height of encoded artwork in pixels.
const Size = 480

// styleVersion is part of every content hash. Increment it when the drawing or an icon changes,
// because clients cache images by URL for ever.
const styleVersion = "1"

// Containers are described in a square of viewSize units, with x = 0 on their vertical axis.
const viewSize = 200

// maxTagCount is the number of leading tags that affect the picture.
const maxTagCount = 3

// Flavor is everything that a picture depends on.
type Flavor struct {
	// ID selects the label pattern.
	ID string
	// Category is an API category, such as "energy". An unknown one is drawn as a can.
	Category  string
	BrandName string
	// Tags are in the flavor's order, and may be empty.
	Tags []Tag
}

// Tag is the appearance of a flavor tag.
type Tag struct {
	// Color is "#RRGGBB".
	Color string
	// Icon is a Fluent Emoji name. An empty or unknown one is left out of the picture.
	Icon string
}

// ComputeHash returns 16 hexadecimal digits that change whenever the flavor's picture does.
func ComputeHash(flavor Flavor) string {
	values := []string{flavor.ID, flavor.Category, flavor.BrandName}
	for _, tag := range flavor.getVisibleTags() {
		values = append(values, tag.Color, tag.Icon)
	}
	return hashValues(values...)
}

// Encode returns the picture as a WebP file of Size pixels with a transparent background.
func Encode(flavor Flavor) ([]byte, error) {
	return canvas.EncodeWebP(Draw(flavor, Size))
}

// Draw returns the picture at size × size pixels with a transparent background.
func Draw(flavor Flavor, size int) *image.RGBA {
	container := getContainer(flavor.Category)
	design := newDesign(flavor)
	target := canvas.New(canvas.Box{X: -viewSize / 2, Width: viewSize, Height: viewSize}, float64(size)/viewSize)

	drawFloorShadow(target, canvas.Point{X: 3, Y: floorY}, container.label.radius)
	container.draw(target, design, drawLabel(design, container.label, target.Scale))
	drawGarnishes(target, design, container.label.radius)
	return target.Image
}

// GetPrimaryColor returns the color that tints the tile behind the picture.
func GetPrimaryColor(flavor Flavor) canvas.Color {
	return getColors(flavor)[0]
}

func (f Flavor) getVisibleTags() []Tag {
	return f.Tags[:min(len(f.Tags), maxTagCount)]
}

// hashValues separates the values with NUL, which PostgreSQL text cannot contain.
func hashValues(values ...string) string {
	digest := sha256.Sum256([]byte(styleVersion + "\x00" + strings.Join(values, "\x00")))
	return hex.EncodeToString(digest[:8])
}
