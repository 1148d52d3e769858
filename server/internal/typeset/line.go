package typeset

import (
	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/font/opentype"
	"github.com/go-text/typesetting/shaping"
	"golang.org/x/image/math/fixed"

	"sipdex/server/internal/canvas"
)

// CapHeight is the height of a capital letter in em.
const CapHeight = 0.727

// Line is one line of text in em. Its origin is the left end of the baseline.
type Line struct {
	Outline canvas.Path
	Width   float64
	// IsRightToLeft is the direction of the line's paragraph.
	IsRightToLeft bool
}

// GetMaxWidth returns the width of the widest line, or 0 if there is none.
func GetMaxWidth(lines []Line) float64 {
	width := 0.0
	for _, line := range lines {
		width = max(width, line.Width)
	}
	return width
}

// AlignLeft returns the outline at fontSize, with the left end of the baseline at origin.
func (l Line) AlignLeft(origin canvas.Point, fontSize float64) canvas.Path {
	return l.Outline.Transform(func(point canvas.Point) canvas.Point {
		return canvas.Point{X: origin.X + point.X*fontSize, Y: origin.Y + point.Y*fontSize}
	})
}

// AlignCenter returns the outline at fontSize, with the middle of its capitals at center.
func (l Line) AlignCenter(center canvas.Point, fontSize float64) canvas.Path {
	return l.AlignLeft(canvas.Point{X: center.X - l.Width*fontSize/2, Y: center.Y + CapHeight*fontSize/2}, fontSize)
}

// traceLine joins runs, which are in visual order.
func traceLine(runs []shaping.Output) Line {
	var line Line
	for _, run := range runs {
		for _, glyph := range run.Glyphs {
			origin := canvas.Point{X: line.Width + convertToEm(glyph.XOffset), Y: -convertToEm(glyph.YOffset)}
			line.Outline = append(line.Outline, traceGlyph(run.Face, glyph.GlyphID, origin)...)
			line.Width += convertToEm(glyph.Advance)
		}
	}
	return line
}

func traceGlyph(face *font.Face, glyphID font.GID, origin canvas.Point) canvas.Path {
	unitsPerEm := float64(face.Upem())
	convertPoint := func(point opentype.SegmentPoint) canvas.Point {
		return canvas.Point{X: origin.X + float64(point.X)/unitsPerEm, Y: origin.Y - float64(point.Y)/unitsPerEm}
	}
	outline, _ := face.GlyphDataOutline(glyphID)
	var path canvas.Path
	for _, segment := range outline.Segments {
		point, last := convertPoint(segment.Args[0]), len(path)-1
		switch segment.Op {
		case opentype.SegmentOpMoveTo:
			path = append(path, canvas.Polygon{point})
		case opentype.SegmentOpQuadTo:
			path[last] = path[last].AppendCurve(point, convertPoint(segment.Args[1]))
		case opentype.SegmentOpLineTo:
			path[last] = append(path[last], point)
		case opentype.SegmentOpCubeTo:
			panic("cubic glyph outline: embed only fonts with TrueType outlines")
		}
	}
	return path
}

func convertToEm(length fixed.Int26_6) float64 {
	return float64(length) / float64(fixed.I(shapingSize))
}
