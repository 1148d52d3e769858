package artwork

import (
	"math"

	"sipdex/server/internal/canvas"
)

// tilt is the ratio of a horizontal circle's height to its width, as seen from slightly above.
const tilt = 0.17

// pixel accumulates the samples of one pixel.
type pixel struct {
	// shade is computed once per section, because materials are slow and vary little in a pixel.
	shade        color
	shadeSection *section
	// sum is premultiplied by alpha.
	sum color
}

// column is a vertical line of pixels, each with samplesPerSide² samples for anti-aliasing.
type column struct {
	samplesPerSide int
	// sampleScale is the number of samples per unit.
	sampleScale float64
	pixels      []pixel
	// isSampled marks the finished samples of the current line of samples.
	isSampled []bool
}

// drawLathe revolves sections around x = 0 and shades the surface.
func drawLathe(target *canvas.Canvas, sections []section) {
	size, samplesPerSide := target.Image.Rect.Dx(), 2
	if size >= Size {
		samplesPerSide = 4
	}
	column := column{
		samplesPerSide: samplesPerSide,
		sampleScale:    target.Scale * float64(samplesPerSide),
		pixels:         make([]pixel, size),
		isSampled:      make([]bool, size*samplesPerSide),
	}
	rings, maxRadius := createRings(sections, 1/column.sampleScale)

	margin := max(0, int((viewSize/2-maxRadius)*target.Scale))
	for pixelX := margin; pixelX < size-margin; pixelX++ {
		clear(column.pixels)
		for sampleIndex := range samplesPerSide {
			column.sampleRings(rings, (float64(pixelX*samplesPerSide+sampleIndex)+0.5)/column.sampleScale-viewSize/2)
		}
		for pixelY := range column.pixels {
			if sum := column.pixels[pixelY].sum; sum.A > 0 {
				alpha := sum.A / float64(samplesPerSide*samplesPerSide)
				target.BlendPixel(pixelX, pixelY, color{R: sum.R / sum.A, G: sum.G / sum.A, B: sum.B / sum.A, A: alpha})
			}
		}
	}
}

// sampleRings adds the vertical line of samples at x. A ring hides those below it, so going from
// the top, each ring shows only in the samples that its ellipse adds to the covered range.
func (c *column) sampleRings(rings []ring, x float64) {
	clear(c.isSampled)
	coveredStart, coveredEnd := 0, 0
	wasCrossed := false
	for index := range rings {
		ring := &rings[index]
		if math.Abs(x) >= ring.radius {
			wasCrossed = false
			continue
		}
		halfHeight := tilt * math.Sqrt(ring.radius*ring.radius-x*x)
		start, end := int((ring.y-halfHeight)*c.sampleScale), int((ring.y+halfHeight)*c.sampleScale)
		if !wasCrossed {
			coveredStart, coveredEnd, wasCrossed = start, start, true
		}
		for ; coveredStart > start; coveredStart-- {
			c.addSample(coveredStart-1, ring, x)
		}
		for ; coveredEnd < end; coveredEnd++ {
			c.addSample(coveredEnd, ring, x)
		}
	}
}

func (c *column) addSample(sampleY int, ring *ring, x float64) {
	if c.isSampled[sampleY] {
		return
	}
	c.isSampled[sampleY] = true
	pixel := &c.pixels[sampleY/c.samplesPerSide]
	if pixel.shadeSection != ring.section {
		sine := x / ring.radius
		pixel.shade = ring.section.material(surface{ring: ring, sine: sine, normalX: sine * ring.normalOut})
		pixel.shadeSection = ring.section
	}
	shade, sum := &pixel.shade, &pixel.sum
	*sum = color{R: sum.R + shade.R*shade.A, G: sum.G + shade.G*shade.A, B: sum.B + shade.B*shade.A, A: sum.A + shade.A}
}
