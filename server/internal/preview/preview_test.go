package preview

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/artwork"
	"sipdex/server/internal/canvas"
	"sipdex/server/internal/photo"
	"sipdex/server/internal/tierstyle"
	"sipdex/server/internal/typeset"
)

func createArtworkEntry(index int) Entry {
	categories := []string{"energy", "booster", "hydration", "icedtea", "vitamin", "milkshake", "syrup"}
	tags := []artwork.Tag{
		{Color: "#FFB020", Icon: "mango"}, {Color: "#3F51B5", Icon: "blueberries"}, {Color: "#9CD326", Icon: "lime"},
		{Color: "#B71C3C", Icon: "cherries"}, {Color: "#8FD8F5", Icon: "ice"},
	}
	return Entry{Name: "Mango Rush", Artwork: &artwork.Flavor{
		ID:        fmt.Sprintf("flavor-%d", index),
		Category:  categories[index%len(categories)],
		BrandName: "Sipdex Labs",
		Tags:      []artwork.Tag{tags[index%len(tags)], tags[(index+2)%len(tags)]},
	}}
}

func createList(entryCount int, createEntry func(index int) Entry) TierList {
	list := TierList{Name: "Summer 2027 🔥", Rows: map[string][]Entry{}}
	for index := range entryCount {
		letter := tierstyle.Tiers[index%len(tierstyle.Tiers)].Letter
		list.Rows[letter] = append(list.Rows[letter], createEntry(index))
	}
	return list
}

func encodePNG(tb testing.TB, source image.Image) []byte {
	tb.Helper()
	var buffer bytes.Buffer
	require.NoError(tb, png.Encode(&buffer, source))
	return buffer.Bytes()
}

func encodeList(tb testing.TB, list TierList) []byte {
	tb.Helper()
	content, err := Encode(list)
	require.NoError(tb, err)
	return content
}

func convertToRectangle(box canvas.Box) image.Rectangle {
	return image.Rect(int(box.X), int(box.Y), int(box.X+box.Width), int(box.Y+box.Height))
}

func TestPreviewIsAJPEGThatChatAppsAccept(t *testing.T) {
	for _, entryCount := range []int{0, 1, 150, 1000} {
		t.Run(fmt.Sprintf("%d entries", entryCount), func(t *testing.T) {
			content := encodeList(t, createList(entryCount, createArtworkEntry))

			actual, err := jpeg.DecodeConfig(bytes.NewReader(content))
			require.NoError(t, err)
			assert.Equal(t, image.Pt(1200, 630), image.Pt(actual.Width, actual.Height))
			assert.Less(t, len(content), 300_000)
		})
	}
}

func TestLayoutGivesEveryEntryItsOwnTileOnTheBoard(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 100 {
		entryCounts, remainingCount := make([]int, len(tierstyle.Tiers)), 1+random.IntN(1000)
		for _, index := range random.Perm(len(entryCounts)) {
			entryCounts[index] = random.IntN(remainingCount + 1)
			remainingCount -= entryCounts[index]
		}

		previousRowBottom := 0
		for rowIndex, row := range computeLayout(entryCounts) {
			rowBounds := convertToRectangle(row.box)
			require.True(t, rowBounds.In(convertToRectangle(boardBox)), "entryCounts %v", entryCounts)
			require.Greater(t, rowBounds.Min.Y, previousRowBottom, "entryCounts %v", entryCounts)
			require.Len(t, row.tiles, entryCounts[rowIndex])
			previousRowBottom = rowBounds.Max.Y

			var previous image.Rectangle
			for _, tile := range row.tiles {
				bounds := convertToRectangle(tile)
				isAfterPrevious := bounds.Min.X >= previous.Max.X || bounds.Min.Y >= previous.Max.Y
				require.True(t, bounds.In(rowBounds) && isAfterPrevious && !bounds.Empty(), "tile %v of entryCounts %v", bounds, entryCounts)
				previous = bounds
			}
		}
	}
}

func TestThumbnailReplacesArtwork(t *testing.T) {
	thumbnail := canvas.New(canvas.Box{Width: 96, Height: 96}, 1)
	thumbnail.FillAll(canvas.Solid(canvas.RGB(0x00FF00)))
	entry := createArtworkEntry(0)
	entry.Thumbnail = encodePNG(t, thumbnail.Image)
	target := canvas.New(canvas.Box{Width: 60, Height: 60}, 1)

	require.NoError(t, drawTile(target, entry, canvas.Box{Width: 60, Height: 60}))

	assert.Equal(t, color.RGBA{G: 255, A: 255}, target.Image.RGBAAt(30, 30))
}

func TestCorruptThumbnailIsReportedWithItsFlavor(t *testing.T) {
	_, err := Encode(TierList{Rows: map[string][]Entry{"S": {{Name: "Mango Rush", Thumbnail: []byte("no PNG")}}}})

	assert.ErrorContains(t, err, `thumbnail of "Mango Rush"`)
}

func TestCustomFlavorShowsOnlyItsInitialsOnASmallTile(t *testing.T) {
	drawPixels := func(name string) []byte {
		target := canvas.New(canvas.Box{Width: 40, Height: 40}, 1)
		require.NoError(t, drawTile(target, Entry{Name: name}, canvas.Box{Width: 40, Height: 40}))
		return target.Image.Pix
	}

	assert.Equal(t, drawPixels("Garden Punch"), drawPixels("green pear"))
	assert.NotEqual(t, drawPixels("Garden Punch"), drawPixels("Garden Tea"))
}

func TestTitleIsGenericOnlyIfTheFontsCannotDrawTheName(t *testing.T) {
	genericLines, _ := layoutTitle(genericTitle)
	for name, expected := range map[string]bool{"抹茶": true, " ": true, "<script>": false, "🔥": false, "שלום": false} {
		lines, _ := layoutTitle(name)

		assert.Equal(t, expected, assert.ObjectsAreEqual(genericLines, lines), "name %q", name)
	}
}

func TestLongTitleStaysInsideItsBox(t *testing.T) {
	for _, name := range []string{strings.Repeat("W", 60), strings.Repeat("🔥", 60), strings.Repeat("Mango ", 10)} {
		lines, fontSize := layoutTitle(name)

		assert.LessOrEqual(t, typeset.GetMaxWidth(lines)*fontSize, titleBox.Width, "name %q", name)
		assert.LessOrEqual(t, float64(len(lines))*titleLineHeight*fontSize, titleBox.Height, "name %q", name)
	}
}

func BenchmarkPreview(b *testing.B) {
	productPhoto, err := photo.Convert(bytes.NewReader(encodePNG(b, artwork.Draw(*createArtworkEntry(0).Artwork, artwork.Size))))
	require.NoError(b, err)
	createPhotoEntry := func(int) Entry { return Entry{Name: "Mango Rush", Thumbnail: productPhoto.Thumbnail} }
	for _, benchmark := range []struct {
		name string
		list TierList
	}{
		{"12 flavors", createList(12, createArtworkEntry)},
		{"150 flavors", createList(150, createArtworkEntry)},
		{"150 photos", createList(150, createPhotoEntry)},
		{"1000 flavors", createList(1000, createArtworkEntry)},
	} {
		b.Run(benchmark.name, func(b *testing.B) {
			for b.Loop() {
				encodeList(b, benchmark.list)
			}
		})
	}
}
