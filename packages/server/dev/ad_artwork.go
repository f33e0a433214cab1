package main

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"math"

	"golang.org/x/image/vector"
)

const (
	// Shapes use a 100 by 100 grid.
	artworkScale  = 4.8
	artworkSidePx = 100 * artworkScale
	arcStepCount  = 64
)

// canvas draws filled shapes. Colors are 0xRRGGBB.
type canvas struct{ pixels *image.RGBA }

func renderArtwork(background uint32, drawShapes func(canvas)) ([]byte, error) {
	c := canvas{image.NewRGBA(image.Rect(0, 0, artworkSidePx, artworkSidePx))}
	c.fillPolygon(background, 0, 0, 100, 0, 100, 100, 0, 100)
	drawShapes(c)
	var output bytes.Buffer
	err := png.Encode(&output, c.pixels)
	return output.Bytes(), err
}

// fillPolygon takes the x and y of each corner.
func (c canvas) fillPolygon(rgb uint32, coordinates ...float64) {
	rasterizer := vector.NewRasterizer(artworkSidePx, artworkSidePx)
	addCorner := rasterizer.MoveTo
	for index := 0; index < len(coordinates); index += 2 {
		addCorner(float32(coordinates[index]*artworkScale), float32(coordinates[index+1]*artworkScale))
		addCorner = rasterizer.LineTo
	}
	rasterizer.ClosePath()
	rasterizer.DrawOp = draw.Over
	fill := color.RGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: 0xFF}
	rasterizer.Draw(c.pixels, c.pixels.Rect, image.NewUniform(fill), image.Point{})
}

// listArcPoints runs clockwise on screen, with 0 degrees at the right.
func listArcPoints(x, y, radius, startDeg, endDeg float64) []float64 {
	var coordinates []float64
	for step := range arcStepCount + 1 {
		sin, cos := math.Sincos((startDeg + (endDeg-startDeg)*float64(step)/arcStepCount) * math.Pi / 180)
		coordinates = append(coordinates, x+radius*cos, y+radius*sin)
	}
	return coordinates
}

func (c canvas) fillCircle(rgb uint32, x, y, radius float64) {
	c.fillPolygon(rgb, listArcPoints(x, y, radius, 0, 360)...)
}

// strokeLine draws a line with round ends.
func (c canvas) strokeLine(rgb uint32, width, x1, y1, x2, y2 float64) {
	angleDeg := math.Atan2(y2-y1, x2-x1) * 180 / math.Pi
	c.fillPolygon(rgb, append(
		listArcPoints(x1, y1, width/2, angleDeg+90, angleDeg+270),
		listArcPoints(x2, y2, width/2, angleDeg-90, angleDeg+90)...)...)
}

// strokeRays draws rayCount lines that point away from the center.
func (c canvas) strokeRays(rgb uint32, width, innerRadius, outerRadius float64, rayCount int) {
	for index := range rayCount {
		sin, cos := math.Sincos(2 * math.Pi * float64(index) / float64(rayCount))
		c.strokeLine(rgb, width, 50+innerRadius*sin, 50-innerRadius*cos, 50+outerRadius*sin, 50-outerRadius*cos)
	}
}

func drawCoffeeCup(c canvas) {
	const cream, brown = 0xFFF4E2, 0x6B4226
	c.fillCircle(cream, 68, 54, 11)
	c.fillCircle(brown, 68, 54, 6)
	c.fillPolygon(cream, append([]float64{26, 42, 66, 42}, listArcPoints(46, 54, 20, 0, 180)...)...)
	c.strokeLine(cream, 4, 26, 79, 68, 79)
	for _, x := range []float64{36, 46, 56} {
		c.strokeLine(0xE8B577, 4, x+1.5, 23, x-1.5, 34)
	}
}

func drawTire(c canvas) {
	c.strokeRays(0x1D2027, 8, 26, 29.5, 16)
	c.fillCircle(0x1D2027, 50, 50, 31)
	c.fillCircle(0xF4F5F7, 50, 50, 19)
	c.fillCircle(0x1D2027, 50, 50, 15)
	c.strokeRays(0xF4F5F7, 5, 0, 15, 5)
}

func drawTaco(c canvas) {
	for index, rgb := range []uint32{0x6CC04A, 0x8A3B1E, 0x6CC04A, 0xFFFFFF, 0x6CC04A, 0x8A3B1E, 0x6CC04A} {
		sin, cos := math.Sincos(float64(index+1) * math.Pi / 8)
		c.fillCircle(rgb, 50-30*cos, 68-30*sin, 8)
	}
	c.fillPolygon(0xFFD25E, listArcPoints(50, 70, 31, 180, 360)...)
	for _, spot := range [][2]float64{{38, 60}, {52, 52}, {62, 62}} {
		c.fillCircle(0xE2A22B, spot[0], spot[1], 1.8)
	}
}

func drawWaterDrop(c canvas) {
	c.fillPolygon(0xFFFFFF, append([]float64{46, 20}, listArcPoints(46, 60, 20, -30, 210)...)...)
	c.fillCircle(0xA7E8F2, 74, 34, 7)
	c.fillCircle(0xA7E8F2, 77, 52, 4)
	c.fillCircle(0xA7E8F2, 24, 32, 4)
}

func drawDumbbell(c canvas) {
	c.strokeLine(0xFFFFFF, 6, 20, 50, 80, 50)
	for _, side := range []float64{-1, 1} {
		c.strokeLine(0xC6F25B, 10, 50+side*17, 35, 50+side*17, 65)
		c.strokeLine(0xC6F25B, 7, 50+side*27, 41, 50+side*27, 59)
	}
}

func drawSun(c canvas) {
	c.fillCircle(0xFFC53D, 50, 50, 15)
	c.strokeRays(0xFFC53D, 5, 23, 31, 10)
}

func drawDonut(c canvas) {
	c.fillCircle(0xD9A066, 50, 50, 31)
	c.fillCircle(0xF062A0, 50, 50, 27)
	c.strokeRays(0xFFFFFF, 2.5, 17, 21, 9)
	c.fillCircle(0xD9A066, 50, 50, 11)
	c.fillCircle(0xFFE9F1, 50, 50, 8)
}
