package artwork

import "sipdex/server/internal/canvas"

// The gable-top carton shows its front and its right side. These are x and y values of the front.
const (
	cartonLeft   = -46
	cartonRight  = 28
	cartonTop    = 56
	cartonBottom = 190
	cartonRidgeY = 24
	// The side recedes to the right and up by these distances.
	cartonDepthX = 22
	cartonDepthY = 10
)

func drawCarton(target *canvas.Canvas, design *design, label *canvas.Canvas) {
	const (
		centerX    = (cartonLeft + cartonRight) / 2
		backX      = cartonRight + cartonDepthX
		ridgeLeft  = cartonLeft + cartonDepthX/2
		ridgeRight = cartonRight + cartonDepthX/2
		finY       = cartonRidgeY - 11
	)
	frontCorner, backCorner := point{X: cartonRight, Y: cartonTop}, point{X: backX, Y: cartonTop - cartonDepthY}
	ridgeCorner := point{X: ridgeRight, Y: cartonRidgeY}
	fillPolygon := func(paint canvas.Paint, points ...point) { target.Fill(canvas.Path{points}, paint) }

	target.FillGlow(point{X: centerX + 2, Y: cartonBottom - 0.5}, 56, 5, shadowColor.WithAlpha(0.45))
	// Each face extends under the next one, so that no seam shows between them.
	fillPolygon(func(p point) color {
		return design.primary.Darken(canvas.Lerp(0.62, 0.4, canvas.Smoothstep(cartonRidgeY, cartonTop, p.Y)))
	}, ridgeCorner, backCorner, point{X: cartonRight, Y: cartonTop + 4}, point{X: centerX, Y: cartonTop})
	fillPolygon(canvas.Solid(design.primary.Darken(0.26)), point{X: ridgeRight - 1, Y: 39}, backCorner, point{X: cartonRight, Y: cartonTop + 4}, frontCorner)
	fillPolygon(func(p point) color {
		depth := max(0, p.X-cartonRight) / cartonDepthX
		return label.ColorAt(point{X: cartonRight - centerX + depth*14, Y: p.Y + depth*cartonDepthY}).Darken(0.32 + 0.1*depth)
	}, point{X: cartonRight - 1, Y: cartonTop}, frontCorner, backCorner, point{X: backX, Y: cartonBottom - cartonDepthY},
		point{X: cartonRight, Y: cartonBottom}, point{X: cartonRight - 1, Y: cartonBottom})

	fillPolygon(func(p point) color {
		return whiteCap.Darken(0.04 + 0.2*canvas.Smoothstep(finY+4, cartonRidgeY+2, p.Y) + 0.1*getBand(p.Y, finY+4, 0.9, 0.6))
	}, point{X: ridgeLeft, Y: finY}, point{X: ridgeRight, Y: finY}, point{X: ridgeRight, Y: cartonRidgeY + 1}, point{X: ridgeLeft, Y: cartonRidgeY + 1})
	fillPolygon(func(p point) color {
		return design.primary.Lighten(0.14 + 0.2*canvas.Smoothstep(cartonRidgeY, cartonTop, p.Y) + 0.1*canvas.Smoothstep(cartonRight, cartonLeft, p.X))
	}, point{X: ridgeLeft, Y: cartonRidgeY}, ridgeCorner, frontCorner, point{X: cartonRight, Y: cartonTop + 1},
		point{X: cartonLeft, Y: cartonTop + 1}, point{X: cartonLeft, Y: cartonTop})

	front := canvas.Box{X: cartonLeft, Y: cartonTop, Width: cartonRight - cartonLeft, Height: cartonBottom - cartonTop}
	target.Fill(front.Outline(0), func(p point) color {
		crease := 0.4*getBand(p.X, cartonRight, 1.8, 1.8) + 0.45*getBand(p.Y, cartonTop, 1.6, 1.6)
		shadow := 0.14*canvas.Smoothstep(cartonLeft+3, cartonLeft, p.X) + 0.1*canvas.Smoothstep(centerX, cartonRight, p.X) +
			0.25*canvas.Smoothstep(cartonBottom-3, cartonBottom, p.Y)
		return label.ColorAt(point{X: p.X - centerX, Y: p.Y}).Darken(shadow).Lighten(crease)
	})
	drawCartonCap(target, point{X: centerX + cartonDepthX/4, Y: 40})
}

func drawCartonCap(target *canvas.Canvas, center point) {
	target.FillGlow(point{X: center.X + 2, Y: center.Y + 4}, 17, 11, shadowColor.WithAlpha(0.35))
	side := func(p point) color { return whiteCap.Darken(0.1 + 0.22*canvas.Smoothstep(-8, 12, p.X-center.X)) }
	for offset := 2.0; offset > -3; offset-- {
		target.Fill(canvas.Ellipse(point{X: center.X, Y: center.Y + offset}, 12, 8.5), side)
	}
	top := point{X: center.X, Y: center.Y - 3}
	target.Fill(canvas.Ellipse(top, 12, 8.5), canvas.Solid(canvas.White))
	target.Fill(canvas.Ellipse(top, 9.5, 6.5), canvas.Solid(whiteCap))
}
