package artwork

import (
	"math"

	"sipdex/server/internal/canvas"
)

// tilt is the ratio of a horizontal circle's height to its width, as seen from slightly above.
const tilt = 0.17

// vertex is a corner of a container's right-hand outline, rounded over the given distance.
type vertex struct{ radius, y, rounding float64 }

// section is a part of the outline, from top to bottom, that has one material.
type section struct {
	material material
	vertices []vertex
}

// ring is one horizontal circle of the revolved outline.
type ring struct {
	material  material
	radius, y float64
	// normalOut and normalUp are the components of the unit normal.
	normalOut, normalUp float64
	// depth is the distance below the top of the ring's section.
	depth float64
}

// drawLathe revolves sections around x = 0 and shades the surface, with supersampling.
func drawLathe(target *canvas.Canvas, sections []section) {
	samplesPerSide := 2
	if target.Scale > 1 {
		samplesPerSide = 3
	}
	sampleScale := target.Scale * float64(samplesPerSide)
	rings, maxRadius := createRings(sections, 1/sampleScale)
	size := target.Image.Rect.Dx()
	samples, sums := make([]color, size*samplesPerSide), make([]color, size)

	margin := max(0, int((viewSize/2-maxRadius)*target.Scale))
	for pixelX := margin; pixelX < size-margin; pixelX++ {
		clear(sums)
		for sampleIndex := range samplesPerSide {
			x := (float64(pixelX*samplesPerSide+sampleIndex)+0.5)/sampleScale - viewSize/2
			shadeColumn(samples, rings, x, sampleScale)
			for sampleY, sample := range samples {
				sum := &sums[sampleY/samplesPerSide]
				*sum = color{R: sum.R + sample.R*sample.A, G: sum.G + sample.G*sample.A, B: sum.B + sample.B*sample.A, A: sum.A + sample.A}
			}
		}
		for pixelY, sum := range sums {
			alpha := sum.A / float64(samplesPerSide*samplesPerSide)
			if alpha > 0 {
				target.BlendPixel(pixelX, pixelY, color{R: sum.R / sum.A, G: sum.G / sum.A, B: sum.B / sum.A, A: alpha})
			}
		}
	}
}

// shadeColumn fills the vertical line of samples at x. A ring hides those below it, so going from
// the top, each ring shades only the samples that its ellipse adds to the covered range.
func shadeColumn(samples []color, rings []ring, x, sampleScale float64) {
	clear(samples)
	coveredStart, coveredEnd := 0, 0
	wasCrossed := false
	for index := range rings {
		ring := &rings[index]
		if math.Abs(x) >= ring.radius {
			wasCrossed = false
			continue
		}
		halfHeight := tilt * math.Sqrt(ring.radius*ring.radius-x*x)
		start, end := int((ring.y-halfHeight)*sampleScale), int((ring.y+halfHeight)*sampleScale)
		if !wasCrossed {
			coveredStart, coveredEnd, wasCrossed = start, start, true
		}
		if start >= coveredStart && end <= coveredEnd {
			continue
		}
		sine := x / ring.radius
		shade := ring.material(surface{ring: ring, sine: sine, normalX: sine * ring.normalOut})
		fillTransparent(samples[min(start, coveredStart):coveredStart], shade)
		fillTransparent(samples[coveredEnd:max(end, coveredEnd)], shade)
		coveredStart, coveredEnd = min(start, coveredStart), max(end, coveredEnd)
	}
}

func fillTransparent(samples []color, fill color) {
	for index := range samples {
		if samples[index].A == 0 {
			samples[index] = fill
		}
	}
}

// createRings samples the outline at most spacing apart.
func createRings(sections []section, spacing float64) (rings []ring, maxRadius float64) {
	rings = make([]ring, 0, int(2*viewSize/spacing))
	for _, section := range sections {
		outline := roundCorners(section.vertices)
		for index, end := range outline[1:] {
			start := outline[index]
			length := getDistance(start, end)
			stepCount := math.Ceil(length / spacing)
			for step := range int(stepCount) {
				position := start.Mix(end, float64(step+1)/stepCount)
				maxRadius = max(maxRadius, position.X)
				rings = append(rings, ring{
					material:  section.material,
					radius:    position.X,
					y:         position.Y,
					normalOut: (end.Y - start.Y) / length,
					normalUp:  (end.X - start.X) / length,
					depth:     position.Y - outline[0].Y,
				})
			}
		}
	}
	return rings, maxRadius
}

func roundCorners(vertices []vertex) canvas.Polygon {
	getPoint := func(index int) point { return point{X: vertices[index].radius, Y: vertices[index].y} }
	var outline canvas.Polygon
	for index, vertex := range vertices {
		corner := getPoint(index)
		if vertex.rounding == 0 {
			outline = append(outline, corner)
			continue
		}
		moveToward := func(neighbor point) point {
			return corner.Mix(neighbor, vertex.rounding/getDistance(corner, neighbor))
		}
		start, end := moveToward(getPoint(index-1)), moveToward(getPoint(index+1))
		// A short step keeps highlights free of visible facets.
		stepCount := 4 * math.Ceil(vertex.rounding)
		for step := range int(stepCount) + 1 {
			ratio := float64(step) / stepCount
			outline = append(outline, start.Mix(corner, ratio).Mix(corner.Mix(end, ratio), ratio))
		}
	}
	return outline
}

func getDistance(first, second point) float64 {
	return math.Hypot(second.X-first.X, second.Y-first.Y)
}
