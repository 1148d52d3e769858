package artwork

import "sipdex/server/internal/canvas"

// container is the package of one category.
type container struct {
	// defaultColor is for a flavor without tags.
	defaultColor color
	label        labelLayout
	draw         func(target *canvas.Canvas, design *design, label *canvas.Canvas)
}

const (
	canRadius          = 40
	tubRadius          = 57
	sportsBottleRadius = 37
	waterBottleRadius  = 35
	milkBottleRadius   = 43
	syrupBottleRadius  = 34
)

var containers = map[string]container{
	"energy": {
		canvas.RGB(0x1E88E5),
		labelLayout{radius: canRadius, top: 20, bottom: 180, brandY: 57, brandHeight: 30, emblemY: 113, emblemRadius: 29, isItalic: true},
		drawCan,
	},
	"booster": {
		canvas.RGB(0x7E57C2),
		labelLayout{radius: tubRadius, top: 62, bottom: 178, brandY: 85, brandHeight: 24, emblemY: 134, emblemRadius: 29},
		drawTub,
	},
	"hydration": {
		canvas.RGB(0x00ACC1),
		labelLayout{
			radius: sportsBottleRadius, top: 74, bottom: 164, brandY: 91, brandHeight: 21, emblemY: 132, emblemRadius: 25, isItalic: true,
			getHeaderColor: func(primary color) color { return primary.Darken(0.5).WithPeak(0.3).Mix(canvas.RGB(0x1B2940), 0.6) },
		},
		drawSportsBottle,
	},
	"icedtea": {
		canvas.RGB(0xE08A2E),
		labelLayout{radius: 41, top: 52, bottom: 192, brandY: 79, brandHeight: 26, emblemY: 128, emblemRadius: 27},
		drawCarton,
	},
	"vitamin": {
		canvas.RGB(0x43A047),
		labelLayout{
			radius: waterBottleRadius, top: 72, bottom: 164, brandY: 89, brandHeight: 21, emblemY: 131, emblemRadius: 24,
			getHeaderColor: func(color) color { return canvas.White },
		},
		drawWaterBottle,
	},
	"milkshake": {
		canvas.RGB(0xF08FB0),
		labelLayout{radius: milkBottleRadius, top: 60, bottom: 184, brandY: 91, brandHeight: 23, emblemY: 135, emblemRadius: 27},
		drawMilkBottle,
	},
	"syrup": {
		canvas.RGB(0xC2185B),
		labelLayout{
			radius: syrupBottleRadius, top: 88, bottom: 170, brandY: 104, brandHeight: 19, emblemY: 141, emblemRadius: 23,
			getHeaderColor: func(color) color { return canvas.RGB(0xFFF6E3) },
		},
		drawSyrupBottle,
	},
}

func getContainer(category string) container {
	if container, isKnown := containers[category]; isKnown {
		return container
	}
	return containers["energy"]
}

func drawCan(target *canvas.Canvas, design *design, label *canvas.Canvas) {
	const lidY = 15
	metal := newMetal(silver)
	drawLathe(target, []section{
		{metal, []vertex{{0, lidY, 0}, {34.5, lidY, 1.5}, {34.5, 19, 1}, {32.5, 19.5, 0}}},
		{metal.withShadowAbove(2.5), []vertex{{32.5, 19.5, 0}, {33, 22, 0}}},
		{newPrint(label, canRadius, 1), []vertex{{33, 22, 0}, {canRadius, 33, 4}, {canRadius, 174, 3}, {38.5, 177.5, 0}}},
		{metal, []vertex{{38.5, 177.5, 0}, {34, 182, 1}, {33, 185, 1}, {30, 185, 0}}},
	})
	// The recessed lid and its tab.
	target.Fill(canvas.Ellipse(point{Y: lidY}, 31.5, 31.5*tilt-0.4), func(p point) color {
		return silver.Darken(canvas.Lerp(0.5, 0.15, canvas.Smoothstep(-28, 24, p.X)))
	})
	target.Fill(canvas.Ellipse(point{Y: lidY + 1.2}, 28, 3.7), func(p point) color {
		return silver.Lighten(0.5 * canvas.Smoothstep(-24, 16, p.X))
	})
	target.Fill(canvas.Ellipse(point{X: -9, Y: lidY + 2}, 9, 1.7), canvas.Solid(silver.Darken(0.3)))
	target.Fill(canvas.Ellipse(point{X: 5, Y: lidY + 1.1}, 11, 2.2), canvas.Solid(silver.Darken(0.4)))
	target.Fill(canvas.Ellipse(point{X: 5, Y: lidY + 0.3}, 11, 2.1), canvas.Solid(silver.Lighten(0.8)))
	target.Fill(canvas.Ellipse(point{X: 9, Y: lidY + 0.2}, 4.5, 1), canvas.Solid(silver.Darken(0.35)))
	drawCondensation(target, design)
}

func drawTub(target *canvas.Canvas, design *design, label *canvas.Canvas) {
	const lidY = 34
	body := newPlastic(slateCap)
	drawLathe(target, []section{
		{newRibbedPlastic(slateCap, 34), []vertex{{0, lidY, 0}, {56, lidY, 3.5}, {56, 51, 0}}},
		{newMetal(getCapColor(design.primary)), []vertex{{56, 51, 0}, {57.5, 51.5, 0.5}, {57.5, 55, 1}, {52, 55, 0}}},
		{body.withShadowAbove(9), []vertex{{52, 55, 0}, {52, 58, 1}, {tubRadius, 61, 2}, {tubRadius, 64, 0}}},
		{newPrint(label, tubRadius, 0.7), []vertex{{tubRadius, 64, 0}, {tubRadius, 174, 0}}},
		{body, []vertex{{tubRadius, 174, 0}, {tubRadius, 184, 8}, {46, 184, 0}}},
	})
	// The recessed center of the lid.
	target.Fill(canvas.Ellipse(point{Y: lidY}, 46, 46*tilt-0.5), canvas.Solid(slateCap.Darken(0.15)))
	target.Fill(canvas.Ellipse(point{Y: lidY + 0.7}, 45, 45*tilt-1), func(p point) color {
		return slateCap.Lighten(canvas.Lerp(0.32, 0.1, canvas.Smoothstep(-40, 40, p.X)))
	})
}

func drawSportsBottle(target *canvas.Canvas, design *design, label *canvas.Canvas) {
	const radius = sportsBottleRadius
	bottle := newClearBottle(design.primary, 47)
	capColor := getCapColor(design.secondary)
	drawLathe(target, []section{
		{newPlastic(whiteCap), []vertex{{0, 7, 0}, {8, 7, 2}, {8, 12, 1}, {6, 13, 0}, {6, 16, 0}}},
		{newPlastic(capColor), []vertex{{6, 16, 0}, {11, 16, 2}, {11.5, 21, 0}}},
		{newRibbedPlastic(capColor, 14), []vertex{{11.5, 21, 0}, {19, 21, 2}, {19, 34, 1}, {16, 34, 0}}},
		{bottle, []vertex{{16, 34, 0}, {16, 40, 2}, {radius + 1, 50, 14}, {radius + 1, 68, 2}, {radius - 2.5, 71, 2}, {radius, 74, 0}}},
		{newPrint(label, radius, 0.8), []vertex{{radius, 74, 0}, {radius, 164, 0}}},
		{bottle, []vertex{{radius, 164, 0}, {radius - 2.5, 167, 2}, {radius + 1, 170, 2}, {radius + 1, 185, 9}, {26, 185, 0}}},
	})
}

func drawWaterBottle(target *canvas.Canvas, design *design, label *canvas.Canvas) {
	const radius = waterBottleRadius
	bottle := newClearBottle(design.primary.Lighten(0.06), 44)
	drawLathe(target, []section{
		{newRibbedPlastic(whiteCap, 13), []vertex{{0, 10, 0}, {16, 10, 2}, {16, 23, 0}}},
		{newPlastic(whiteCap).withShadowAbove(1.5), []vertex{{15.5, 23, 0}, {16.5, 25, 0}, {16.5, 27, 0}, {13, 27, 0}}},
		{bottle, []vertex{{13, 27, 0}, {13, 36, 4}, {radius, 53, 17}, {radius, 72, 0}}},
		{newPrint(label, radius, 0.6), []vertex{{radius, 72, 0}, {radius, 164, 0}}},
		{bottle, []vertex{{radius, 164, 0}, {radius, 185, 9}, {24, 185, 0}}},
	})
}

func drawMilkBottle(target *canvas.Canvas, design *design, label *canvas.Canvas) {
	const radius = milkBottleRadius
	drawLathe(target, []section{
		{newRibbedPlastic(getCapColor(design.primary), 18), []vertex{{0, 18, 0}, {26, 18, 3}, {26, 34, 1}, {22, 34, 0}}},
		{newPlastic(canvas.RGB(0xFBF7F0)).withShadowAbove(6), []vertex{{22, 34, 0}, {22, 43, 5}, {36, 60, 0}}},
		{newPrint(label, radius, 0.8), []vertex{{36, 60, 0}, {radius, 68.5, 11}, {radius, 184, 13}, {28, 184, 0}}},
	})
}

func drawSyrupBottle(target *canvas.Canvas, design *design, label *canvas.Canvas) {
	const radius = syrupBottleRadius
	bottle := newClearBottle(design.primary.Darken(0.1), 52)
	foil := newMetal(gold)
	pourer := canvas.Polygon{{X: -3.4, Y: 28}, {X: -2.6, Y: 18}}.AppendCurve(point{X: -2, Y: 12}, point{X: 6, Y: 5})
	pourer = append(pourer, point{X: 7, Y: 8.5}).AppendCurve(point{X: 2.4, Y: 13}, point{X: 2.6, Y: 18})
	target.Fill(canvas.Path{append(pourer, point{X: 3.4, Y: 28})}, func(p point) color {
		offset := p.X - 6*canvas.Smoothstep(20, 2, p.Y)
		return silver.Darken(0.1 + 0.35*canvas.Smoothstep(-1, 3, offset)).Lighten(0.8 * getBand(offset, -1, 1.5, 1.2))
	})
	drawLathe(target, []section{
		{newMetal(silver), []vertex{{3.3, 22, 0}, {4, 25, 1}, {9, 26, 0}}},
		{newPlastic(getCapColor(design.secondary)), []vertex{{9, 26, 0}, {11.5, 26, 1.5}, {11.5, 39, 0}}},
		{foil, []vertex{{11.5, 39, 0}, {11.5, 41, 0}}},
		{bottle, []vertex{{10.5, 41, 0}, {12, 60, 7}, {radius, 71, 14}, {radius, 86, 0}}},
		{foil, []vertex{{radius, 86, 0}, {radius, 88, 0}}},
		{newPrint(label, radius, 0.4), []vertex{{radius, 88, 0}, {radius, 170, 0}}},
		{foil, []vertex{{radius, 170, 0}, {radius, 172, 0}}},
		{bottle, []vertex{{radius, 172, 0}, {radius, 185, 5}, {27, 185, 0}}},
	})
}
