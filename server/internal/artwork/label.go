package artwork

import (
	"math"

	"sipdex/server/internal/canvas"
)

// labelLayout positions the print on a container. Its x = 0 is the center of the front.
type labelLayout struct {
	// radius is half of the container's width.
	radius      float64
	top, bottom float64
	// brandY and brandHeight are the center and the height of the area for the brand name.
	brandY, brandHeight   float64
	emblemY, emblemRadius float64
	isItalic              bool
	// getHeaderColor, if set, gives the brand name a band of its own color.
	getHeaderColor func(primary color) color
}

// emblemShape returns the emblem's relative radius at an angle.
type emblemShape func(angle float64) float64

var emblemShapes = []emblemShape{
	func(float64) float64 { return 1 },
	func(angle float64) float64 { return 0.95 + 0.08*math.Abs(math.Cos(7*angle)) },
	func(angle float64) float64 { return 1 - 0.035*math.Cos(6*angle) },
	func(angle float64) float64 { return 1 + 0.04*math.Cos(8*angle) },
}

// minDetailScale, in pixels per unit, is where patterns and type become more than noise.
const minDetailScale = 0.3

// drawLabel returns the flat print for a container that is drawn at scale.
func drawLabel(design *design, layout labelLayout, scale float64) *canvas.Canvas {
	halfWidth := layout.radius * labelHalfWidth
	viewport := canvas.Box{X: -halfWidth, Y: layout.top, Width: 2 * halfWidth, Height: layout.bottom - layout.top}
	// Oversampling offsets the blur of wrapping the label around the container.
	label := canvas.New(viewport, max(scale*1.3, 0.05))

	rowY, rowColor := math.NaN(), color{}
	label.FillAll(func(p point) color {
		if p.Y != rowY {
			ratio := canvas.Smoothstep(layout.brandY+layout.brandHeight/3, layout.bottom+4, p.Y)
			rowY, rowColor = p.Y, mixVividly(design.primary, design.secondary, ratio)
		}
		return rowColor
	})
	hasDetail := scale >= minDetailScale
	if hasDetail {
		drawPattern(label, design, layout)
	}
	if layout.getHeaderColor != nil {
		drawHeader(label, design, layout)
	}
	drawEmblem(label, design, layout)
	if hasDetail {
		drawBrandName(label, design, layout)
	}
	return label
}

// drawHeader draws a band from the top of the label to the emblem, with a stripe under it.
func drawHeader(label *canvas.Canvas, design *design, layout labelLayout) {
	bottom := layout.emblemY - layout.emblemRadius*0.72
	fillDownTo := func(y float64, fill color) {
		label.Fill(canvas.Box{X: -viewSize / 2, Width: viewSize, Height: y}.Outline(0), canvas.Solid(fill))
	}
	fillDownTo(bottom+2, design.secondary)
	fillDownTo(bottom, getBrandBackground(design, layout))
}

func drawEmblem(label *canvas.Canvas, design *design, layout labelLayout) {
	center, radius := point{Y: layout.emblemY}, layout.emblemRadius
	getOutline := func(center point, radius float64) canvas.Path {
		return canvas.Polar(center, 28*int(1+2*label.Scale), func(angle float64) float64 { return radius * design.emblemShape(angle) })
	}
	label.Fill(getOutline(point{Y: center.Y + 1.6}, radius+0.3), canvas.Solid(design.secondary.Darken(0.6).WithAlpha(0.35)))
	label.Fill(getOutline(center, radius), canvas.Solid(canvas.White))
	// The tint keeps white icons, such as a glass of milk, visible.
	tint := design.primary
	if canvas.Contrast(tint, canvas.White) < 1.4 {
		tint = tint.Darken(0.25)
	}
	label.Fill(canvas.Circle(center, radius*0.87), func(p point) color {
		return tint.Lighten(canvas.Lerp(0.88, 0.62, canvas.Smoothstep(-radius, radius, p.Y-center.Y)))
	})
	if len(design.iconNames) == 0 {
		drawDroplet(label, center, radius*0.62, tint)
		return
	}
	DrawIcon(label, design.iconNames[0], canvas.Square(center, radius*1.56))
}

// drawDroplet stands in for a missing icon.
func drawDroplet(label *canvas.Canvas, center point, radius float64, fill color) {
	droplet := canvas.Polar(point{}, 48, func(float64) float64 { return 1 }).Transform(func(p point) point {
		return point{X: center.X + radius*0.95*p.X*math.Sqrt((1+p.Y)/2), Y: center.Y + radius*(p.Y-0.08)}
	})
	label.Fill(droplet, func(p point) color {
		return fill.Darken(0.35 * canvas.Smoothstep(-radius, radius, p.Y-center.Y))
	})
	highlight := point{X: center.X - radius*0.34, Y: center.Y + radius*0.26}
	label.Fill(canvas.Ellipse(highlight, radius*0.13, radius*0.24), canvas.Solid(canvas.White.WithAlpha(0.7)))
}
