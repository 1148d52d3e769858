package artwork

import (
	"bytes"
	"embed"
	"errors"
	"fmt"
	"image"
	"image/png"
	"path"
	"strings"
	"sync"

	"sipdex/server/internal/canvas"
)

// IconSize is the width and height of an encoded tag icon in pixels.
const IconSize = 80

// ErrUnknownIcon is returned for an icon name that is not embedded.
var ErrUnknownIcon = errors.New("unknown icon")

//go:embed icons/*.png
var iconFiles embed.FS

// iconLoaders decodes each icon on first use, into copies that halve in size.
var iconLoaders = createIconLoaders()

// HasIcon reports whether the Fluent Emoji icon with this name is embedded.
func HasIcon(name string) bool {
	return iconLoaders[name] != nil
}

// ComputeIconHash returns 16 hexadecimal digits for the icon's URL.
func ComputeIconHash(name string) string {
	return hashValues(name)
}

// EncodeIcon returns the icon as a WebP file of IconSize pixels, or ErrUnknownIcon.
func EncodeIcon(name string) ([]byte, error) {
	if !HasIcon(name) {
		return nil, fmt.Errorf("%w: %q", ErrUnknownIcon, name)
	}
	return canvas.EncodeWebP(getIcon(name, IconSize))
}

// DrawIcon draws an icon, for which HasIcon must be true, into box.
func DrawIcon(target *canvas.Canvas, name string, box canvas.Box) {
	target.Fill(box.Outline(0), canvas.Bitmap(getIcon(name, box.Width*target.Scale), box))
}

// getIcon returns the smallest copy that has at least pixelSize pixels per side, or the largest.
func getIcon(name string, pixelSize float64) *image.RGBA {
	copies := iconLoaders[name]()
	index := 0
	for index+1 < len(copies) && float64(copies[index+1].Rect.Dx()) >= pixelSize {
		index++
	}
	return copies[index]
}

func createIconLoaders() map[string]func() []*image.RGBA {
	entries, err := iconFiles.ReadDir("icons")
	if err != nil {
		panic(fmt.Errorf("list embedded icons: %w", err))
	}
	loaders := map[string]func() []*image.RGBA{}
	for _, entry := range entries {
		loaders[strings.TrimSuffix(entry.Name(), ".png")] = sync.OnceValue(func() []*image.RGBA {
			copies, err := loadIcon(path.Join("icons", entry.Name()))
			if err != nil {
				panic(fmt.Errorf("load embedded icon %q: %w", entry.Name(), err))
			}
			return copies
		})
	}
	return loaders
}

func loadIcon(filePath string) ([]*image.RGBA, error) {
	content, err := iconFiles.ReadFile(filePath)
	if err != nil {
		return nil, err
	}
	source, err := png.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	copies := []*image.RGBA{canvas.ConvertToRGBA(source)}
	for smallest := copies[0]; smallest.Rect.Dx() > 1; {
		smallest = canvas.Halve(smallest)
		copies = append(copies, smallest)
	}
	return copies, nil
}
