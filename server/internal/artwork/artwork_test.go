package artwork

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"image"
	"maps"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/gen2brain/webp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/canvas"
)

func createFlavor(category string) Flavor {
	return Flavor{ID: "sipdex-mango-lime", Category: category, BrandName: "Sipdex", Tags: []Tag{
		{Color: "#FFB020", Icon: "mango"}, {Color: "#9CD326", Icon: "lime"}, {Color: "#8FD8F5", Icon: "ice"},
	}}
}

func getCategories() []string {
	return slices.Sorted(maps.Keys(containers))
}

func decodeWebP(t *testing.T, content []byte) image.Image {
	t.Helper()
	frames, err := webp.DecodeAll(bytes.NewReader(content))
	require.NoError(t, err)
	return frames.Image[0]
}

func readStarterTags(t *testing.T) []Tag {
	t.Helper()
	content, err := os.ReadFile("../seed/data/tags.csv")
	require.NoError(t, err)
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	colorIndex, iconIndex := slices.Index(rows[0], "color"), slices.Index(rows[0], "icon")
	var tags []Tag
	for _, row := range rows[1:] {
		tags = append(tags, Tag{Color: row[colorIndex], Icon: row[iconIndex]})
	}
	require.NotEmpty(t, tags)
	return tags
}

func TestEncodeReturnsASmallTransparentWebP(t *testing.T) {
	for _, category := range getCategories() {
		t.Run(category, func(t *testing.T) {
			content, err := Encode(createFlavor(category))
			require.NoError(t, err)

			actual := decodeWebP(t, content)
			_, _, _, cornerAlpha := actual.At(0, 0).RGBA()
			_, _, _, centerAlpha := actual.At(240, 240).RGBA()
			assert.Equal(t, image.Rect(0, 0, 480, 480), actual.Bounds())
			assert.Zero(t, cornerAlpha)
			assert.EqualValues(t, 0xFFFF, centerAlpha)
			assert.LessOrEqual(t, len(content), 25*1024)
		})
	}
}

func TestEveryCategoryHasItsOwnPicture(t *testing.T) {
	pictures := map[string]bool{}
	for _, category := range []string{"energy", "hydration", "icedtea", "vitamin", "milkshake", "syrup", "booster"} {
		pictures[string(Draw(createFlavor(category), 32).Pix)] = true
	}

	assert.Len(t, pictures, 7)
}

func TestDrawAcceptsAnySize(t *testing.T) {
	for _, category := range getCategories() {
		for size := 1; size <= 40; size++ {
			require.Equal(t, image.Rect(0, 0, size, size), Draw(createFlavor(category), size).Rect)
		}
	}
}

func TestEveryInputChangesBothThePictureAndTheHash(t *testing.T) {
	original := createFlavor("energy")
	for name, change := range map[string]func(*Flavor){
		"id":         func(flavor *Flavor) { flavor.ID = "other" },
		"category":   func(flavor *Flavor) { flavor.Category = "syrup" },
		"brand name": func(flavor *Flavor) { flavor.BrandName = "Other" },
		"tag color":  func(flavor *Flavor) { flavor.Tags[1].Color = "#000000" },
		"tag icon":   func(flavor *Flavor) { flavor.Tags[2].Icon = "peach" },
		"tag order":  func(flavor *Flavor) { slices.Reverse(flavor.Tags) },
		"no tags":    func(flavor *Flavor) { flavor.Tags = nil },
	} {
		t.Run(name, func(t *testing.T) {
			changed := createFlavor("energy")
			change(&changed)

			assert.NotEqual(t, ComputeHash(original), ComputeHash(changed))
			assert.False(t, bytes.Equal(Draw(original, 64).Pix, Draw(changed, 64).Pix))
		})
	}
}

func TestAFourthTagChangesNeitherThePictureNorTheHash(t *testing.T) {
	original, extended := createFlavor("energy"), createFlavor("energy")
	extended.Tags = append(extended.Tags, Tag{Color: "#000000", Icon: "peach"})

	assert.Equal(t, ComputeHash(original), ComputeHash(extended))
	assert.Equal(t, Draw(original, 64), Draw(extended, 64))
}

func TestFlavorsWithTheSameTagsVaryByID(t *testing.T) {
	pictures := map[string]bool{}
	for index := range 20 {
		flavor := createFlavor("energy")
		flavor.ID = fmt.Sprintf("flavor-%d", index)
		pictures[string(Draw(flavor, 64).Pix)] = true
	}

	assert.GreaterOrEqual(t, len(pictures), 15)
}

func TestUnknownIconIsDrawnLikeNoIcon(t *testing.T) {
	expected := Draw(Flavor{Category: "energy", Tags: []Tag{{Color: "#FFB020"}}}, 64)

	actual := Draw(Flavor{Category: "energy", Tags: []Tag{{Color: "#FFB020", Icon: "no-such-icon"}}}, 64)

	assert.Equal(t, expected, actual)
}

func TestFlavorWithoutTagsTakesItsCategorysColor(t *testing.T) {
	assert.Equal(t, containers["syrup"].defaultColor, GetPrimaryColor(Flavor{Category: "syrup"}))
}

func TestBrandNameLineCount(t *testing.T) {
	for name, expected := range map[string]int{
		"G FUEL":                     1,
		"VITAMINWATER":               1,
		"SOURCY VITAMINWATER":        2,
		strings.Repeat("LONG ", 200): 2,
		"抹茶":                         0,
		"":                           0,
	} {
		assert.Len(t, splitBrandName(name), expected, "name %q", name)
	}
}

func TestBrandNameContrastsWithEveryStarterColor(t *testing.T) {
	for _, tag := range readStarterTags(t) {
		for _, category := range getCategories() {
			design := newDesign(Flavor{Category: category, Tags: []Tag{tag}})
			layout := containers[category].label

			ink, _ := getInkColors(design, layout)

			assert.GreaterOrEqual(t, canvas.Contrast(ink, getBrandBackground(design, layout)), 3.0, "%s on %s", tag.Color, category)
		}
	}
}

func TestEveryStarterIconIsEmbedded(t *testing.T) {
	for _, tag := range readStarterTags(t) {
		assert.True(t, HasIcon(tag.Icon), "icon %q is missing: run scripts/rasterize-tag-icons.mts", tag.Icon)
	}
}

func TestEncodeIconReturnsASmallWebP(t *testing.T) {
	content, err := EncodeIcon("mango")

	require.NoError(t, err)
	assert.Equal(t, image.Rect(0, 0, IconSize, IconSize), decodeWebP(t, content).Bounds())
}

func TestEncodeIconRefusesAnUnknownName(t *testing.T) {
	_, err := EncodeIcon("no-such-icon")

	assert.ErrorIs(t, err, ErrUnknownIcon)
}

func BenchmarkArtworkDraw(b *testing.B) {
	for b.Loop() {
		Draw(createFlavor("energy"), Size)
	}
}

func BenchmarkArtworkEncode(b *testing.B) {
	for b.Loop() {
		_, err := Encode(createFlavor("energy"))
		require.NoError(b, err)
	}
}
