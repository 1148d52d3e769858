// Package sharepage writes the web pages of a shared tier list, in the visitor's language and
// without scripts.
package sharepage

import (
	"bytes"
	"cmp"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"net/http"

	"sipdex/server/internal/preview"
	"sipdex/server/internal/tierstyle"
)

// StoreLinks are the app's store pages. Either may be empty.
type StoreLinks struct {
	AppStoreURL  string
	PlayStoreURL string
}

// TierList is the content of a page.
type TierList struct {
	Name string
	// URL and PreviewURL are absolute, as link crawlers require.
	URL        string
	PreviewURL string
	// Rows maps a tier's letter to its entries. A missing tier is shown empty.
	Rows map[string][]Entry
}

// Entry is one tile.
type Entry struct {
	Name      string
	BrandName string
	// ImageURL is a path on this server. It is empty for a custom flavor, which shows its initials.
	ImageURL string
	// Color tints the tile, as "#RRGGBB". It may be empty.
	Color string
}

//go:embed templates/*.gohtml
var templateFiles embed.FS

//go:embed templates/style.css
var styleSheet template.CSS

var (
	templates = template.Must(template.ParseFS(templateFiles, "templates/*.gohtml"))
	styleHash = sha256.Sum256([]byte(styleSheet))
)

// contentSecurityPolicy allows only the inline style sheet and this server's images.
var contentSecurityPolicy = fmt.Sprintf(
	"default-src 'none'; img-src 'self'; style-src 'sha256-%s'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
	base64.StdEncoding.EncodeToString(styleHash[:]),
)

// pageData is the input of the templates.
type pageData struct {
	Text               *translation
	Title, Description string
	Links              StoreLinks
	StyleSheet         template.CSS

	List                        TierList
	Rows                        []rowData
	PreviewWidth, PreviewHeight int
}

type rowData struct {
	tierstyle.Tier
	Tiles []tileData
}

type tileData struct {
	Name, BrandName, ImageURL, Color, Initials string
}

// WriteTierList answers with status 200, the page and its headers.
func WriteTierList(writer http.ResponseWriter, request *http.Request, list TierList, links StoreLinks) error {
	text := selectTranslation(request)
	data := pageData{Text: text, Title: list.Name, Links: links, List: list, PreviewWidth: preview.Width, PreviewHeight: preview.Height}
	entryCount := 0
	for _, tier := range tierstyle.Tiers {
		row := rowData{Tier: tier}
		for _, entry := range list.Rows[tier.Letter] {
			row.Tiles = append(row.Tiles, createTile(entry))
		}
		entryCount += len(row.Tiles)
		data.Rows = append(data.Rows, row)
	}
	data.Description = text.formatFlavorCount(entryCount)
	return writePage(writer, http.StatusOK, "tier_list.gohtml", data)
}

// WriteNotFound answers with status 404 and the page for an unknown or removed link.
func WriteNotFound(writer http.ResponseWriter, request *http.Request, links StoreLinks) error {
	text := selectTranslation(request)
	data := pageData{Text: text, Title: text.NotFoundTitle, Description: text.NotFoundDescription, Links: links}
	return writePage(writer, http.StatusNotFound, "error.gohtml", data)
}

// WriteUnavailable answers with status 503 and the page for a list that could not be loaded.
func WriteUnavailable(writer http.ResponseWriter, request *http.Request, links StoreLinks) error {
	text := selectTranslation(request)
	data := pageData{Text: text, Title: text.UnavailableTitle, Description: text.UnavailableDescription, Links: links}
	return writePage(writer, http.StatusServiceUnavailable, "error.gohtml", data)
}

func createTile(entry Entry) tileData {
	tile := tileData{Name: entry.Name, BrandName: entry.BrandName, ImageURL: entry.ImageURL, Color: cmp.Or(entry.Color, tierstyle.CustomFlavorColor)}
	if entry.ImageURL == "" {
		tile.Initials = tierstyle.GetInitials(entry.Name)
	}
	return tile
}

func writePage(writer http.ResponseWriter, status int, templateName string, data pageData) error {
	data.StyleSheet = styleSheet
	var body bytes.Buffer
	if err := templates.ExecuteTemplate(&body, templateName, data); err != nil {
		return fmt.Errorf("execute template %q: %w", templateName, err)
	}
	header := writer.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Language", data.Text.Language.String())
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	// A removed link must disappear at once.
	header.Set("Cache-Control", "no-cache")
	// The URL is all that protects a list, so the stores must not learn it.
	header.Set("Referrer-Policy", "no-referrer")
	header.Set("X-Robots-Tag", "noindex")
	header.Add("Vary", "Accept-Language")
	writer.WriteHeader(status)
	_, err := body.WriteTo(writer)
	return err
}
