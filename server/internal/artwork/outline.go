package artwork

import (
	"math"

	"sipdex/server/internal/canvas"
)

// vertex is a corner of a container's right-hand outline, rounded over the given distance.
type vertex struct{ radius, y, rounding float64 }

// section is a part of the outline, from top to bottom, that has one material.
type section struct {
	material material
	vertices []vertex
}

// ring is one horizontal circle of the revolved outline.
type ring struct {
	section   *section
	radius, y float64
	// normalOut and normalUp are the components of the unit normal.
	normalOut, normalUp float64
	// depth is the distance below the top of the ring's section.
	depth float64
}

// createRings samples the outline at most spacing apart.
func createRings(sections []section, spacing float64) (rings []ring, maxRadius float64) {
	rings = make([]ring, 0, int(2*viewSize/spacing))
	for sectionIndex := range sections {
		section := &sections[sectionIndex]
		outline := roundCorners(section.vertices, spacing)
		for index, end := range outline[1:] {
			start := outline[index]
			length := getDistance(start, end)
			stepCount := math.Ceil(length / spacing)
			for step := range int(stepCount) {
				position := start.Mix(end, float64(step+1)/stepCount)
				maxRadius = max(maxRadius, position.X)
				rings = append(rings, ring{
					section:   section,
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

func roundCorners(vertices []vertex, spacing float64) canvas.Polygon {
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
		stepCount := math.Ceil(2 * vertex.rounding / spacing)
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
