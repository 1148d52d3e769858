package canvas

import "math"

// Point is a position in canvas units. Y grows downward.
type Point struct{ X, Y float64 }

// Mix interpolates from p (ratio 0) to other (ratio 1).
func (p Point) Mix(other Point, ratio float64) Point {
	return Point{Lerp(p.X, other.X, ratio), Lerp(p.Y, other.Y, ratio)}
}

// Polygon is a closed contour.
type Polygon []Point

// Path is a set of contours. A contour with the opposite winding cuts a hole.
type Path []Polygon

const curveSegmentCount = 8

// AppendCurve adds a quadratic Bézier curve that starts at the polygon's last point.
func (p Polygon) AppendCurve(control, end Point) Polygon {
	start := p[len(p)-1]
	for index := 1; index <= curveSegmentCount; index++ {
		ratio := float64(index) / curveSegmentCount
		p = append(p, start.Mix(control, ratio).Mix(control.Mix(end, ratio), ratio))
	}
	return p
}

// Transform returns a copy of the path with every point mapped.
func (p Path) Transform(mapPoint func(Point) Point) Path {
	result := make(Path, len(p))
	for polygonIndex, polygon := range p {
		result[polygonIndex] = make(Polygon, len(polygon))
		for pointIndex, point := range polygon {
			result[polygonIndex][pointIndex] = mapPoint(point)
		}
	}
	return result
}

// Polar returns the shape whose distance from center is getRadius(angle).
func Polar(center Point, pointCount int, getRadius func(angle float64) float64) Path {
	polygon := make(Polygon, pointCount)
	for index := range polygon {
		angle := 2 * math.Pi * float64(index) / float64(pointCount)
		sine, cosine := math.Sincos(angle)
		radius := getRadius(angle)
		polygon[index] = Point{center.X + radius*cosine, center.Y + radius*sine}
	}
	return Path{polygon}
}

// Ellipse returns an axis-aligned ellipse.
func Ellipse(center Point, radiusX, radiusY float64) Path {
	pointCount := 16 + int(2*radiusX)
	unitCircle := Polar(Point{}, pointCount, func(float64) float64 { return 1 })
	return unitCircle.Transform(func(p Point) Point { return Point{center.X + p.X*radiusX, center.Y + p.Y*radiusY} })
}

// Circle returns a circle.
func Circle(center Point, radius float64) Path {
	return Ellipse(center, radius, radius)
}

// Box is an axis-aligned rectangle.
type Box struct{ X, Y, Width, Height float64 }

// Square returns the box with the given center and side length.
func Square(center Point, size float64) Box {
	return Box{center.X - size/2, center.Y - size/2, size, size}
}

// Center returns the middle of the box.
func (b Box) Center() Point {
	return Point{b.X + b.Width/2, b.Y + b.Height/2}
}

// Outline returns the box as a path whose corners are rounded by radius.
func (b Box) Outline(radius float64) Path {
	left, top, right, bottom := b.X, b.Y, b.X+b.Width, b.Y+b.Height
	polygon := Polygon{{left, top + radius}}.AppendCurve(Point{left, top}, Point{left + radius, top})
	polygon = append(polygon, Point{right - radius, top}).AppendCurve(Point{right, top}, Point{right, top + radius})
	polygon = append(polygon, Point{right, bottom - radius}).AppendCurve(Point{right, bottom}, Point{right - radius, bottom})
	polygon = append(polygon, Point{left + radius, bottom}).AppendCurve(Point{left, bottom}, Point{left, bottom - radius})
	return Path{polygon}
}
