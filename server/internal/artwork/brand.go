package artwork

import (
	"strings"

	"sipdex/server/internal/canvas"
	"sipdex/server/internal/typeset"
)

const (
	// minCondensation is the narrowest that letters get before the font size shrinks.
	minCondensation = 0.66
	// maxSingleLineWidth, in em, is the width above which a name with a space takes two lines.
	maxSingleLineWidth = 5.2
	// maxLineWidth, in em, is the width at which a line is cut off.
	maxLineWidth = 12
	lineHeight   = 0.94
	italicSlant  = 0.17
	// minInkContrast is WCAG's ratio for large text.
	minInkContrast = 3
)

func drawBrandName(label *canvas.Canvas, design *design, layout labelLayout) {
	lines := splitBrandName(strings.ToUpper(design.brandName))
	if len(lines) == 0 {
		return
	}
	availableWidth, textWidth := layout.radius*1.5, typeset.GetMaxWidth(lines)
	lineCount := float64(len(lines))
	fontSize := min(layout.brandHeight/lineCount*(0.7+0.2*lineCount), availableWidth/textWidth/minCondensation)
	if textWidth*fontSize > availableWidth {
		// Share the reduction between font size and condensation.
		fontSize = canvas.Lerp(fontSize, availableWidth/textWidth, canvas.Smoothstep(7, 2, textWidth)*0.7)
	}
	condensation := min(1, availableWidth/(textWidth*fontSize))
	slant := 0.0
	if layout.isItalic {
		slant = italicSlant
	}

	ink, shadow := getInkColors(design, layout)
	for index, line := range lines {
		centerY := layout.brandY + (float64(index)-(lineCount-1)/2)*lineHeight*fontSize
		getOutline := func(offsetY float64) canvas.Path {
			return line.AlignCenter(point{}, fontSize).Transform(func(p point) point {
				return point{X: p.X*condensation - p.Y*slant, Y: centerY + p.Y + offsetY}
			})
		}
		label.Fill(getOutline(fontSize*0.06), canvas.Solid(shadow))
		label.Fill(getOutline(0), canvas.Solid(ink))
	}
}

func getBrandBackground(design *design, layout labelLayout) color {
	if layout.getHeaderColor != nil {
		return layout.getHeaderColor(design.primary)
	}
	return design.primary
}

// getInkColors returns white, or else a dark shade of the flavor's color.
func getInkColors(design *design, layout labelLayout) (ink, shadow color) {
	background := getBrandBackground(design, layout)
	if canvas.Contrast(canvas.White, background) >= minInkContrast {
		return canvas.White, background.Darken(0.6).WithAlpha(0.6)
	}
	return darkenToContrast(design.primary, background, 6.5), canvas.White.WithAlpha(0.4)
}

// splitBrandName returns one line, or the two lines that are closest in width. It returns none if
// the fonts cannot draw the name.
func splitBrandName(name string) []typeset.Line {
	best := typeset.Layout(name, maxLineWidth, 1)
	if typeset.GetMaxWidth(best) <= maxSingleLineWidth {
		return best
	}
	words := strings.Fields(name)
	for index := 1; index < len(words); index++ {
		lines := append(
			typeset.Layout(strings.Join(words[:index], " "), maxLineWidth, 1),
			typeset.Layout(strings.Join(words[index:], " "), maxLineWidth, 1)...,
		)
		if len(best) == 1 || typeset.GetMaxWidth(lines) < typeset.GetMaxWidth(best) {
			best = lines
		}
	}
	return best
}
