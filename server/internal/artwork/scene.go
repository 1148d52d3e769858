package artwork

import (
	"sipdex/server/internal/canvas"
)

// floorY is the center of a container's base.
const floorY = 183

var shadowColor = canvas.RGB(0x0B1017)

// drawFloorShadow draws a wide soft shadow and a narrow contact shadow under a base of radius.
func drawFloorShadow(target *canvas.Canvas, center point, radius float64) {
	target.FillGlow(point{X: center.X + radius*0.16, Y: center.Y + 1}, min(radius*1.75, 86), radius*tilt+7, shadowColor.WithAlpha(0.3))
	target.FillGlow(point{X: center.X, Y: center.Y + 1}, radius*1.18, radius*tilt+4, shadowColor.WithAlpha(0.75))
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
	target.FillGlow(point{X: centerX + 2, Y: baseY - 0.5}, size*0.5, 5, shadowColor.WithAlpha(0.36))
	DrawIcon(target, iconName, canvas.Square(point{X: centerX, Y: baseY - size*0.43}, size))
}

// drawCondensation scatters water drops over the parts of a can that have no type or emblem.
func drawCondensation(target *canvas.Canvas, design *design) {
	if target.Scale < minDetailScale {
		return
	}
	drops := []struct{ x, y, radius float64 }{
		{22, 40, 1.9}, {27, 44, 1}, {-14, 42, 1.2}, {30, 80, 2.4}, {24, 86, 1.1}, {-24, 84, 1.6}, {34, 100, 1.2},
		{-30, 146, 2.2}, {-22, 156, 1.2}, {-12, 168, 1.8}, {20, 158, 1.4}, {8, 82, 1},
	}
	shadow := canvas.Solid(design.primary.Darken(0.6).WithAlpha(0.3))
	for _, drop := range drops {
		center := point{X: drop.x * design.mirror, Y: drop.y}
		getOffsetPoint := func(x, y float64) point { return point{X: center.X + x*drop.radius, Y: center.Y + y*drop.radius} }
		target.Fill(canvas.Ellipse(getOffsetPoint(0.15, 0.35), drop.radius, drop.radius*1.25), shadow)
		target.Fill(canvas.Ellipse(center, drop.radius, drop.radius*1.25), func(p point) color {
			return canvas.White.WithAlpha(0.08 + 0.42*canvas.Smoothstep(-0.4, 1.2, (p.Y-center.Y)/drop.radius))
		})
		target.Fill(canvas.Circle(getOffsetPoint(-0.35, -0.5), drop.radius*0.3), canvas.Solid(canvas.White.WithAlpha(0.9)))
	}
}
