package artwork

import (
	"math"

	"sipdex/server/internal/canvas"
)

// surface is a visible point of a ring.
type surface struct {
	*ring
	// sine runs from -1 at the ring's left edge to 1 at its right edge.
	sine    float64
	normalX float64
}

// material returns the lit color of a surface point. The scene has a tall key light at the front
// left, a weak one behind the right edge and a fill light above.
type material func(surface) color

var (
	silver   = canvas.RGB(0xC3CCD6)
	gold     = canvas.RGB(0xE9B949)
	whiteCap = canvas.RGB(0xEDF1F6)
	slateCap = canvas.RGB(0x46546A)
)

// getBand is 1 near center and falls to 0 at halfWidth from it, over a distance of softness.
func getBand(value, center, halfWidth, softness float64) float64 {
	return canvas.Smoothstep(halfWidth, halfWidth-softness, math.Abs(value-center))
}

// applyLight shades base. Gloss, from 0 to 1, is the strength of the reflections.
func applyLight(base color, s surface, gloss float64) color {
	shadow := 0.36*canvas.Smoothstep(0.05, 1, s.normalX) + 0.26*canvas.Smoothstep(-0.7, -1.02, s.normalX) + 0.4*max(0, -s.normalUp)
	sheen := 0.12*getBand(s.normalX, -0.52, 0.45, 0.45) + 0.2*max(0, s.normalUp)
	reflection := 0.56*getBand(s.normalX, -0.8, 0.06, 0.035) + 0.28*getBand(s.normalX, 0.92, 0.055, 0.045)
	return base.Darken(min(shadow, 0.7)).Lighten(sheen*(0.5+gloss/2) + reflection*gloss)
}

// withShadowAbove darkens the top of a section that is under an overhang.
func (m material) withShadowAbove(length float64) material {
	return func(s surface) color {
		return m(s).Darken(0.5 * canvas.Smoothstep(length, 0, s.depth))
	}
}

// labelHalfWidth is how far a label reaches to each side, in multiples of its container's radius.
const labelHalfWidth = 1.15

// newPrint wraps label around a container of the given radius.
func newPrint(label *canvas.Canvas, radius, gloss float64) material {
	return func(s surface) color {
		// Less foreshortening than the exact arcsine keeps type legible and the emblem round.
		angle := s.sine * (0.95 + 0.2*s.sine*s.sine)
		return applyLight(label.ColorAt(point{X: angle * radius, Y: s.y}), s, gloss)
	}
}

func newPlastic(base color) material {
	return func(s surface) color { return applyLight(base, s, 0.6) }
}

// newRibbedPlastic has ribCount vertical ribs on the visible half of its side.
func newRibbedPlastic(base color, ribCount float64) material {
	return func(s surface) color {
		rib := math.Sin(2*ribCount*math.Asin(s.sine)) * canvas.Smoothstep(0.95, 1, s.normalOut)
		return applyLight(base.Darken(0.2*max(0, -rib)).Lighten(0.12*max(0, rib)), s, 0.35)
	}
}

func newMetal(base color) material {
	return func(s surface) color {
		shadow := 0.42*getBand(s.normalX, 0.45, 0.45, 0.4) + 0.36*getBand(s.normalX, -1, 0.25, 0.22) +
			0.3*getBand(s.normalX, 1, 0.1, 0.1) + 0.3*max(0, -s.normalUp)
		reflection := 0.8*getBand(s.normalX, -0.52, 0.28, 0.24) + 0.45*max(0, s.normalUp)
		return base.Darken(min(shadow, 0.7)).Lighten(min(reflection, 0.9))
	}
}

// newClearBottle is filled with liquid below levelY. Liquid glows where the light leaves it, right
// of the center, and darkens at the edges.
func newClearBottle(liquid color, levelY float64) material {
	emptyGlass := liquid.Mix(canvas.RGB(0xDCE8F2), 0.7)
	glowingLiquid := liquid.WithPeak(canvas.Lerp(liquid.Peak(), 1, 0.5)).Lighten(0.12)
	return func(s surface) color {
		edge := canvas.Smoothstep(0.45, 1, math.Abs(s.sine))
		reflection := 0.7*getBand(s.normalX, -0.72, 0.1, 0.05) + 0.4*getBand(s.normalX, 0.86, 0.06, 0.05)
		if s.y < levelY {
			return emptyGlass.Darken(0.3 * edge).Lighten(reflection).WithAlpha(min(1, 0.45+0.45*edge+reflection))
		}
		sheen := 0.1*max(0, s.normalUp) + 0.4*canvas.Smoothstep(levelY+2, levelY, s.y)
		base := liquid.Mix(glowingLiquid, getBand(s.sine, 0.1, 0.85, 0.8))
		return base.Darken(0.32*edge + 0.3*max(0, -s.normalUp)).Lighten(min(0.9, sheen+reflection))
	}
}
