// Package canvas draws anti-aliased shapes and bitmaps in resolution-independent units.
package canvas

import (
	"image"
	"image/draw"
	"math"

	"golang.org/x/image/vector"
)

// Paint returns the color at a point.
type Paint func(Point) Color

// Solid returns a Paint of one color.
func Solid(color Color) Paint {
	return func(Point) Color { return color }
}

// Canvas draws a box of units onto an image. It is not safe for concurrent use.
type Canvas struct {
	// Image holds the pixels.
	Image *image.RGBA
	// Scale is the number of pixels per unit.
	Scale float64

	origin     Point
	rasterizer vector.Rasterizer
	maskBuffer []uint8
}

// New returns a transparent canvas that covers viewport at scale pixels per unit.
func New(viewport Box, scale float64) *Canvas {
	bounds := image.Rect(0, 0, int(math.Round(viewport.Width*scale)), int(math.Round(viewport.Height*scale)))
	return &Canvas{Image: image.NewRGBA(bounds), Scale: scale, origin: Point{viewport.X, viewport.Y}}
}

// Fill paints the inside of path.
func (c *Canvas) Fill(path Path, paint Paint) {
	bounds := c.getPixelBounds(path)
	if bounds.Empty() {
		return
	}
	mask := c.rasterize(path, bounds)
	for y := range bounds.Dy() {
		for x, coverage := range mask.Pix[y*mask.Stride : (y+1)*mask.Stride] {
			if coverage == 0 {
				continue
			}
			pixelX, pixelY := bounds.Min.X+x, bounds.Min.Y+y
			color := paint(c.toPoint(pixelX, pixelY))
			if coverage < 255 {
				color.A *= float64(coverage) / 255
			}
			c.BlendPixel(pixelX, pixelY, color)
		}
	}
}

// Clear sets every pixel to an opaque color.
func (c *Canvas) Clear(color Color) {
	c.BlendPixel(0, 0, color)
	draw.Draw(c.Image, c.Image.Rect, image.NewUniform(c.Image.At(0, 0)), image.Point{}, draw.Src)
}

// FillGlow fades from color at center to transparent at the radii.
func (c *Canvas) FillGlow(center Point, radiusX, radiusY float64, color Color) {
	c.Fill(Ellipse(center, radiusX, radiusY), func(point Point) Color {
		x, y := (point.X-center.X)/radiusX, (point.Y-center.Y)/radiusY
		falloff := 1 - x*x - y*y
		return color.WithAlpha(color.A * falloff * falloff)
	})
}

// FillAll paints the whole canvas.
func (c *Canvas) FillAll(paint Paint) {
	for y := range c.Image.Rect.Dy() {
		for x := range c.Image.Rect.Dx() {
			c.BlendPixel(x, y, paint(c.toPoint(x, y)))
		}
	}
}

// BlendPixel composites color over the pixel at x, y, which must be inside the image.
func (c *Canvas) BlendPixel(x, y int, color Color) {
	if color.A <= 0 {
		return
	}
	pixel := c.Image.Pix[y*c.Image.Stride+x*4:][:4]
	if color.A == 1 {
		pixel[0], pixel[1], pixel[2], pixel[3] = uint8(color.R*255+0.5), uint8(color.G*255+0.5), uint8(color.B*255+0.5), 255
		return
	}
	weight, remainder := color.A*255, 1-color.A
	pixel[0] = uint8(color.R*weight + float64(pixel[0])*remainder + 0.5)
	pixel[1] = uint8(color.G*weight + float64(pixel[1])*remainder + 0.5)
	pixel[2] = uint8(color.B*weight + float64(pixel[2])*remainder + 0.5)
	pixel[3] = uint8(weight + float64(pixel[3])*remainder + 0.5)
}

// ColorAt returns the interpolated color at point. Outside the canvas it repeats the edge.
func (c *Canvas) ColorAt(point Point) Color {
	return sampleBilinear(c.Image, (point.X-c.origin.X)*c.Scale, (point.Y-c.origin.Y)*c.Scale)
}

func (c *Canvas) toPoint(x, y int) Point {
	return Point{c.origin.X + (float64(x)+0.5)/c.Scale, c.origin.Y + (float64(y)+0.5)/c.Scale}
}

func (c *Canvas) getPixelBounds(path Path) image.Rectangle {
	bounds := image.Rectangle{Min: c.Image.Rect.Max}
	for _, polygon := range path {
		for _, point := range polygon {
			x, y := int((point.X-c.origin.X)*c.Scale), int((point.Y-c.origin.Y)*c.Scale)
			bounds.Min = image.Pt(min(bounds.Min.X, x), min(bounds.Min.Y, y))
			bounds.Max = image.Pt(max(bounds.Max.X, x+1), max(bounds.Max.Y, y+1))
		}
	}
	return bounds.Intersect(c.Image.Rect)
}

// rasterize returns the coverage of path inside bounds. It is valid until the next call.
func (c *Canvas) rasterize(path Path, bounds image.Rectangle) *image.Alpha {
	width, height := bounds.Dx(), bounds.Dy()
	c.rasterizer.Reset(width, height)
	c.rasterizer.DrawOp = draw.Src
	for _, polygon := range path {
		for index, point := range polygon {
			x := float32((point.X-c.origin.X)*c.Scale - float64(bounds.Min.X))
			y := float32((point.Y-c.origin.Y)*c.Scale - float64(bounds.Min.Y))
			if index == 0 {
				c.rasterizer.MoveTo(x, y)
			} else {
				c.rasterizer.LineTo(x, y)
			}
		}
		c.rasterizer.ClosePath()
	}
	if len(c.maskBuffer) < width*height {
		c.maskBuffer = make([]uint8, width*height)
	}
	mask := &image.Alpha{Pix: c.maskBuffer[:width*height], Stride: width, Rect: image.Rect(0, 0, width, height)}
	c.rasterizer.Draw(mask, mask.Rect, image.Opaque, image.Point{})
	return mask
}
