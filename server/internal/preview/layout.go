package preview

import (
	"math"

	"sipdex/server/internal/canvas"
)

// Distances in pixels.
const (
	labelWidth   = 64
	rowGap       = 8
	rowPadding   = 6
	minRowHeight = 40
	maxTileSize  = 128
	minTileSize  = 4
)

var boardBox = canvas.Box{X: 440, Y: 28, Width: 732, Height: 574}

type rowLayout struct {
	box   canvas.Box
	tiles []canvas.Box
}

// grid is the arrangement of tiles of one size within a row.
type grid struct {
	tileSize, gap float64
	columnCount   int
}

func newGrid(tileSize float64) grid {
	gap := min(rowPadding, math.Ceil(tileSize/14))
	availableWidth := boardBox.Width - labelWidth - 2*rowPadding
	return grid{tileSize: tileSize, gap: gap, columnCount: int((availableWidth + gap) / (tileSize + gap))}
}

// getTilesHeight returns the height of the lines that entryCount tiles need.
func (g grid) getTilesHeight(entryCount int) float64 {
	return math.Ceil(float64(entryCount)/float64(g.columnCount))*(g.tileSize+g.gap) - g.gap
}

func (g grid) getRowHeight(entryCount int) float64 {
	return max(minRowHeight, g.getTilesHeight(entryCount)+2*rowPadding)
}

// getSpareHeight is negative if the rows do not fit on the board.
func (g grid) getSpareHeight(entryCounts []int) float64 {
	spareHeight := boardBox.Height + rowGap
	for _, entryCount := range entryCounts {
		spareHeight -= g.getRowHeight(entryCount) + rowGap
	}
	return spareHeight
}

// computeLayout positions one row per entry count, with the largest tiles that fit on the board.
func computeLayout(entryCounts []int) []rowLayout {
	grid := newGrid(maxTileSize)
	for grid.tileSize > minTileSize && grid.getSpareHeight(entryCounts) < 0 {
		grid = newGrid(grid.tileSize - 1)
	}
	extraHeight := math.Floor(grid.getSpareHeight(entryCounts) / float64(len(entryCounts)))

	rows := make([]rowLayout, len(entryCounts))
	rowY := boardBox.Y
	for rowIndex, entryCount := range entryCounts {
		row := &rows[rowIndex]
		row.box = canvas.Box{X: boardBox.X, Y: rowY, Width: boardBox.Width, Height: grid.getRowHeight(entryCount) + extraHeight}
		tilesY := rowY + math.Floor((row.box.Height-grid.getTilesHeight(entryCount))/2)
		for index := range entryCount {
			column, line := index%grid.columnCount, index/grid.columnCount
			row.tiles = append(row.tiles, canvas.Box{
				X:      boardBox.X + labelWidth + rowPadding + float64(column)*(grid.tileSize+grid.gap),
				Y:      tilesY + float64(line)*(grid.tileSize+grid.gap),
				Width:  grid.tileSize,
				Height: grid.tileSize,
			})
		}
		rowY += row.box.Height + rowGap
	}
	return rows
}
