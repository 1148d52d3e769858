package artwork

import (
	"math"

	"sipdex/server/internal/canvas"
)

// floorY is the center of a container's base.
const floorY = 183

var shadowColor = canvas.RGB(0x0B1017)

// drawSoftEllipse fades from fill at center to transparent at the radii.
func drawSoftEllipse(target *canvas.Canvas, center point, radiusX, radiusY float64, fill color) {
	target.Fill(canvas.Ellipse(center, radiusX, radiusY), func(p point) color {
		x, y := (p.X-center.X)/radiusX, (p.Y-center.Y)/radiusY
		return fill.WithAlpha(fill.A * canvas.Smoothstep(1, 0.35, math.Sqrt(x*x+y*y)))
	})
}

// drawFloorShadow draws a wide soft shadow and a narrow contact shadow under a base of radius.
func drawFloorShadow(target *canvas.Canvas, center point, radius float64) {
	drawSoftEllipse(target, point{X: center.X + radius*0.16, Y: center.Y + 1}, radius*1.6, radius*tilt+8, shadowColor.WithAlpha(0.22))
	drawSoftEllipse(target, point{X: center.X, Y: center.Y + 2}, radius*1.12, radius*tilt+3, shadowColor.WithAlpha(0.5))
}

// drawGarnishes stands the second icon, or the only one, right of the container, and the third left.
func drawGarnishes(target *canvas.Canvas, design *design, containerRadius float64) {
	names := design.iconNames
	if len(names) > 2 {
		drawGarnish(target, names[2], -min(containerRadius+12, 68), 44)
	}
	if len(names) > 0 {
		drawGarnish(target, names[min(1, len(names)-1)], min(containerRadius+16, 64), 60)
	}
}

func drawGarnish(target *canvas.Canvas, iconName string, centerX, size float64) {
	const baseY = floorY + 8
	drawSoftEllipse(target, point{X: centerX + 2, Y: baseY - 0.5}, size*0.48, 5, shadowColor.WithAlpha(0.3))
	DrawIcon(target, iconName, canvas.Square(point{X: centerX, Y: baseY - size*0.43}, size))
}
