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
	shadow := 0.4*canvas.Smoothstep(-0.05, 1, s.normalX) + 0.24*canvas.Smoothstep(-0.68, -1.02, s.normalX) + 0.4*max(0, -s.normalUp)
	sheen := 0.15*getBand(s.normalX, -0.48, 0.5, 0.5) + 0.2*max(0, s.normalUp)
	reflection := 0.5*getBand(s.normalX, -0.66, 0.075, 0.04) + 0.2*getBand(s.normalX, -0.8, 0.025, 0.02) + 0.26*getBand(s.normalX, 0.91, 0.06, 0.05)
	return base.Darken(min(shadow, 0.7)).Lighten(sheen*(0.5+gloss/2) + reflection*gloss)
}

// withShadowAbove darkens the top of a section that is under an overhang.
func (m material) withShadowAbove(length float64) material {
	return func(s surface) color {
		return m(s).Darken(0.5 * canvas.Smoothstep(length, 0, s.depth))
	}
}

// labelHalfWidth is how far a label reaches to each side, in multiples of its container's radius.
const labelHalfWidth = 1.25

// newPrint wraps label around a container of the given radius.
func newPrint(label *canvas.Canvas, radius, gloss float64) material {
	return func(s surface) color {
		// A truncated series of the arcsine: it foreshortens the edges less, which keeps type legible.
		square := s.sine * s.sine
		angle := s.sine * (1 + square*(1.0/6+square*3/40))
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

// newClearBottle is filled with liquid below levelY. Liquid glows where the light leaves it, on the
// right, and darkens at the edges.
func newClearBottle(liquid color, levelY float64) material {
	emptyGlass := liquid.Mix(canvas.RGB(0xDCE8F2), 0.7)
	return func(s surface) color {
		edge := canvas.Smoothstep(0.5, 1, math.Abs(s.sine))
		reflection := 0.72*getBand(s.normalX, -0.6, 0.11, 0.05) + 0.36*getBand(s.normalX, 0.84, 0.06, 0.05)
		if s.y < levelY {
			return emptyGlass.Darken(0.3 * edge).Lighten(reflection).WithAlpha(min(1, 0.45+0.45*edge+reflection))
		}
		glow := 0.2*getBand(s.sine, 0.15, 0.7, 0.7) + 0.16*max(0, s.normalUp) + 0.4*canvas.Smoothstep(levelY+2, levelY, s.y)
		return liquid.Darken(0.36*edge + 0.3*max(0, -s.normalUp)).Lighten(min(0.9, glow+reflection))
	}
}
