package canvas

import (
	"math"
	"strconv"
	"strings"
)

// Color is an sRGB color with straight alpha. Each channel is between 0 and 1.
type Color struct{ R, G, B, A float64 }

// Opaque white and black.
var (
	White = Color{1, 1, 1, 1}
	Black = Color{0, 0, 0, 1}
)

// RGB returns the opaque color 0xRRGGBB.
func RGB(value uint32) Color {
	return Color{float64(value>>16&0xFF) / 255, float64(value>>8&0xFF) / 255, float64(value&0xFF) / 255, 1}
}

// ParseHex parses "#RRGGBB", and reports whether text has that form.
func ParseHex(text string) (Color, bool) {
	digits, hasPrefix := strings.CutPrefix(text, "#")
	value, err := strconv.ParseUint(digits, 16, 24)
	return RGB(uint32(value & 0xFFFFFF)), hasPrefix && len(digits) == 6 && err == nil
}

// WithAlpha returns the color with its alpha replaced.
func (c Color) WithAlpha(alpha float64) Color {
	return Color{c.R, c.G, c.B, alpha}
}

// Mix interpolates each channel from c (ratio 0) to other (ratio 1).
func (c Color) Mix(other Color, ratio float64) Color {
	return Color{Lerp(c.R, other.R, ratio), Lerp(c.G, other.G, ratio), Lerp(c.B, other.B, ratio), Lerp(c.A, other.A, ratio)}
}

// Darken moves the color toward black by amount, from 0 to 1. It also raises the saturation and
// shifts yellow toward amber or green, because plain multiplication turns yellow into olive.
func (c Color) Darken(amount float64) Color {
	inversePeak := 1 / c.Peak()
	brightness, saturation := 1-amount*0.85, min(1, amount*1.6)
	hueShift := 0.6 * amount * Smoothstep(0, 1, min(c.R, c.G)-c.B)
	return Color{
		c.R * brightness * Lerp(1, c.R*inversePeak, saturation) * (1 - hueShift*Smoothstep(0, 0.12, c.G-c.R)),
		c.G * brightness * Lerp(1, c.G*inversePeak, saturation) * (1 - hueShift*Smoothstep(0, 0.12, c.R-c.G)),
		c.B * brightness * Lerp(1, c.B*inversePeak, saturation),
		c.A,
	}
}

// Peak returns the brightest channel. It is never 0, so that it can be a divisor.
func (c Color) Peak() float64 {
	return max(c.R, c.G, c.B, 0.01)
}

// WithPeak returns the color with the same hue and saturation whose brightest channel is peak.
func (c Color) WithPeak(peak float64) Color {
	currentPeak := c.Peak()
	return Color{c.R / currentPeak * peak, c.G / currentPeak * peak, c.B / currentPeak * peak, c.A}
}

// Lighten moves the color toward white by amount, from 0 to 1.
func (c Color) Lighten(amount float64) Color {
	return c.Mix(White.WithAlpha(c.A), amount)
}

// Contrast returns the WCAG contrast ratio of two opaque colors.
func Contrast(first, second Color) float64 {
	a, b := first.luminance()+0.05, second.luminance()+0.05
	return max(a, b) / min(a, b)
}

func (c Color) luminance() float64 {
	linearize := func(channel float64) float64 {
		if channel <= 0.04045 {
			return channel / 12.92
		}
		return math.Pow((channel+0.055)/1.055, 2.4)
	}
	return 0.2126*linearize(c.R) + 0.7152*linearize(c.G) + 0.0722*linearize(c.B)
}

// Lerp interpolates linearly from start (ratio 0) to end (ratio 1).
func Lerp(start, end, ratio float64) float64 {
	return start + (end-start)*ratio
}

// Smoothstep eases from 0 at or before start to 1 at or after end. End may be less than start.
func Smoothstep(start, end, value float64) float64 {
	ratio := (value - start) / (end - start)
	if ratio <= 0 {
		return 0
	}
	if ratio >= 1 {
		return 1
	}
	return ratio * ratio * (3 - 2*ratio)
}
