package artwork

import (
	"math"

	"sipdex/server/internal/canvas"
)

// pattern returns layers of shapes around the emblem, whose center is the origin and whose radius
// is one unit. Each layer is drawn translucently over the one before.
type pattern func() []canvas.Path

// A label reaches at most this far from the emblem's center, horizontally and vertically.
const (
	patternExtentX = 2.6
	patternExtentY = 3.4
)

var patterns = []pattern{createRays, createWaves, createStripes, createHalftone, createRipples, createBubbles, createChevrons, createSwirl}

func drawPattern(label *canvas.Canvas, design *design, layout labelLayout) {
	// The pattern fades toward the brand name, which needs a calm background.
	fadeStart, fadeEnd := layout.brandY, layout.emblemY
	tone := design.secondary.Lighten(0.72)
	if canvas.Contrast(design.primary.Mix(design.secondary, 0.5), canvas.White) < 1.5 {
		tone = design.secondary.Darken(0.26)
	}
	paint := func(p point) color {
		return tone.WithAlpha(canvas.Lerp(0.08, 0.36, canvas.Smoothstep(fadeStart, fadeEnd, p.Y)))
	}
	for _, layer := range design.pattern() {
		label.Fill(layer.Transform(func(p point) point {
			return point{X: p.X * layout.emblemRadius * design.mirror, Y: layout.emblemY + p.Y*layout.emblemRadius}
		}), paint)
	}
}

func createRays() []canvas.Path {
	return createSpokes(14, 0)
}

func createSwirl() []canvas.Path {
	return createSpokes(9, 0.42)
}

// createSpokes returns wedges around the origin, bent by twist radians per unit of distance.
func createSpokes(count int, twist float64) []canvas.Path {
	const stepCount, length = 24, 4.2
	var path canvas.Path
	halfAngle := math.Pi / float64(count) / 2
	for index := range count {
		var wedge canvas.Polygon
		for step := -stepCount; step <= stepCount+1; step++ {
			distance, side := length*float64(step+stepCount)/stepCount, -1.0
			if step > 0 {
				distance, side = length*float64(stepCount+1-step)/stepCount, 1
			}
			sine, cosine := math.Sincos(halfAngle*(4*float64(index)+side) + twist*distance)
			wedge = append(wedge, point{X: distance * sine, Y: distance * cosine})
		}
		path = append(path, wedge)
	}
	return []canvas.Path{path}
}

func createWaves() []canvas.Path {
	var layers []canvas.Path
	for index := range 3 {
		offset := float64(index)
		getY := func(x float64) float64 { return -0.1 + 0.62*offset + 0.16*math.Sin(2.6*x+2.2*offset) - 0.12*x }
		layers = append(layers, canvas.Path{createBand(getY, patternExtentY)})
	}
	return layers
}

func createStripes() []canvas.Path {
	var path canvas.Path
	for index, thickness := range []float64{0.08, 0.7, 0.3, 0.16, 0.08, 0.5} {
		top := []float64{-0.75, -0.52, 0.36, 0.84, 1.2, 1.7}[index]
		path = append(path, createBand(func(x float64) float64 { return top - 0.62*x }, thickness))
	}
	return []canvas.Path{path}
}

func createChevrons() []canvas.Path {
	var path canvas.Path
	for index := range 6 {
		offset := float64(index)
		path = append(path, createBand(func(x float64) float64 { return 0.58*offset - 0.6*math.Abs(x) }, 0.14+0.05*offset))
	}
	return []canvas.Path{path}
}

// createBand returns the area from the curve getY down to thickness below it.
func createBand(getY func(x float64) float64, thickness float64) canvas.Polygon {
	const stepCount = 64
	band := make(canvas.Polygon, 2*(stepCount+1))
	for step := range stepCount + 1 {
		x := canvas.Lerp(-patternExtentX, patternExtentX, float64(step)/stepCount)
		band[step], band[len(band)-1-step] = point{X: x, Y: getY(x)}, point{X: x, Y: getY(x) + thickness}
	}
	return band
}

func createHalftone() []canvas.Path {
	const spacing = 0.4
	var path canvas.Path
	for row := range 17 {
		for column := -6; column <= 6; column++ {
			center := point{X: (float64(column) + float64(row%2)/2) * spacing, Y: -0.9 + float64(row)*spacing/2}
			path = append(path, canvas.Circle(center, min(0.14, 0.03+0.009*float64(row)))...)
		}
	}
	return []canvas.Path{path}
}

func createRipples() []canvas.Path {
	var path canvas.Path
	for index := range 6 {
		inner := 1.16 + 0.36*float64(index)
		outer := inner + 0.2 - 0.025*float64(index)
		hole := canvas.Polar(point{}, 72, func(float64) float64 { return inner })
		path = append(path, canvas.Polar(point{}, 72, func(float64) float64 { return outer })...)
		path = append(path, hole.Transform(func(p point) point { return point{X: -p.X, Y: p.Y} })...)
	}
	return []canvas.Path{path}
}

// createBubbles spreads circles on a golden-angle spiral, which looks random but leaves no gaps.
func createBubbles() []canvas.Path {
	const goldenAngle = 2.39996
	layers := make([]canvas.Path, 2)
	for index := 5; index < 56; index++ {
		sine, cosine := math.Sincos(goldenAngle * float64(index))
		distance := 0.42 * math.Sqrt(float64(index))
		radius := []float64{0.34, 0.1, 0.2, 0.07, 0.26, 0.13, 0.09}[index%7]
		bubble := canvas.Polar(point{X: distance * cosine, Y: distance * sine}, 28, func(float64) float64 { return radius })
		layers[index%2] = append(layers[index%2], bubble...)
	}
	return layers
}
