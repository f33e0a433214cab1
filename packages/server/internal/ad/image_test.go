package ad

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/color"
	"image/png"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
)

func encodeImage(t *testing.T, source image.Image, format imaging.Format) []byte {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, imaging.Encode(&output, source, format, imaging.PNGCompressionLevel(png.BestSpeed)))
	return output.Bytes()
}

func reencodeAndDecode(t *testing.T, upload []byte) image.Image {
	t.Helper()
	stored, err := reencodeImage(upload)
	require.NoError(t, err)
	decoded, format, err := image.Decode(bytes.NewReader(stored))
	require.NoError(t, err)
	require.Equal(t, "jpeg", format)
	return decoded
}

func getBrightness(source image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y
}

// buildSidewaysPhoto returns a 40x20 JPEG with a black left half and EXIF orientation 6 (turn clockwise).
func buildSidewaysPhoto(t *testing.T) []byte {
	pixels := imaging.Paste(imaging.New(40, 20, color.White), imaging.New(20, 20, color.Black), image.Point{})
	jpeg := encodeImage(t, pixels, imaging.JPEG)
	exif := "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	return slices.Concat(jpeg[:2], []byte(exif), jpeg[2:])
}

func TestPhonePhotoKeepsItsOrientation(t *testing.T) {
	actual := reencodeAndDecode(t, buildSidewaysPhoto(t))

	require.Equal(t, image.Pt(20, 40), actual.Bounds().Size())
	require.Less(t, getBrightness(actual, 10, 5), uint8(30))
	require.Greater(t, getBrightness(actual, 10, 35), uint8(225))
}

func TestStoredImageHasNoMetadata(t *testing.T) {
	stored, err := reencodeImage(buildSidewaysPhoto(t))

	require.NoError(t, err)
	require.NotContains(t, string(stored), "Exif")
}

func TestLargeImageIsScaledDownInProportion(t *testing.T) {
	actual := reencodeAndDecode(t, encodeImage(t, imaging.New(1920, 1080, color.Black), imaging.PNG))

	require.Equal(t, image.Pt(960, 540), actual.Bounds().Size())
}

func TestTransparencyBecomesWhite(t *testing.T) {
	actual := reencodeAndDecode(t, encodeImage(t, imaging.New(8, 8, color.Transparent), imaging.PNG))

	require.Greater(t, getBrightness(actual, 4, 4), uint8(250))
}

func TestWebPIsAccepted(t *testing.T) {
	onePixel, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)

	require.Equal(t, image.Pt(1, 1), reencodeAndDecode(t, onePixel).Bounds().Size())
}

func TestInvalidImageIsRefused(t *testing.T) {
	smallImage := imaging.New(64, 64, color.White)
	validPNG := encodeImage(t, smallImage, imaging.PNG)
	for name, testCase := range map[string]struct {
		upload   []byte
		expected error
	}{
		"empty":           {nil, ErrImageFormat},
		"SVG":             {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), ErrImageFormat},
		"GIF":             {encodeImage(t, smallImage, imaging.GIF), ErrImageFormat},
		"truncated":       {validPNG[:len(validPNG)/2], ErrImageFormat},
		"too many bytes":  {slices.Concat(validPNG, make([]byte, MaxImageBytes)), errImageTooManyBytes},
		"too many pixels": {encodeImage(t, image.NewGray(image.Rect(0, 0, 5001, 5000)), imaging.PNG), errImageTooManyPixels},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := reencodeImage(testCase.upload)

			require.Same(t, testCase.expected, err)
		})
	}
}
