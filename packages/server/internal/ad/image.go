package ad

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"slices"
	"strings"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	_ "golang.org/x/image/webp" // Registers the decoder.
	"gorm.io/gorm"

	"covey.app/server/internal/apperror"
)

const imageURLPrefix = "/ad-images/"

// imaging also registers GIF, BMP and TIFF decoders.
var acceptedImageFormats = []string{"jpeg", "png", "webp"}

var (
	// ErrImageFormat also covers a damaged file.
	ErrImageFormat        = apperror.InvalidField("image", "Choose a JPEG, PNG or WebP picture.")
	errImageTooManyBytes  = apperror.InvalidField("image", "Choose a picture under 2.5 MB.")
	errImageTooManyPixels = apperror.InvalidField("image", "Choose a picture under 25 megapixels.")
	errImageNotFound      = apperror.NotFound("image_not_found", "That picture no longer exists.")
)

type adImage struct {
	ID        uuid.UUID
	JPEG      []byte `gorm:"column:jpeg"`
	CreatedAt time.Time
}

// StoreImage re-encodes upload and returns the value for an ad's imageUrl.
func (s *Service) StoreImage(ctx context.Context, upload []byte) (string, error) {
	jpeg, err := reencodeImage(upload)
	if err != nil {
		return "", err
	}
	row := adImage{ID: uuid.New(), JPEG: jpeg}
	if err := s.db.WithContext(ctx).Create(&row).Error; err != nil {
		return "", fmt.Errorf("insert ad image: %w", err)
	}
	return formatImageURL(&row.ID), nil
}

// FindImage returns a stored image as JPEG.
func (s *Service) FindImage(ctx context.Context, imageID uuid.UUID) ([]byte, error) {
	var row adImage
	err := s.db.WithContext(ctx).Take(&row, "id = ?", imageID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, errImageNotFound
	}
	return row.JPEG, err
}

// reencodeImage returns an upright, opaque JPEG that has none of the upload's metadata.
func reencodeImage(upload []byte) ([]byte, error) {
	if len(upload) > MaxImageBytes {
		return nil, errImageTooManyBytes
	}
	// The header is checked first, because a small file can decode to gigabytes.
	header, format, err := image.DecodeConfig(bytes.NewReader(upload))
	if err != nil || !slices.Contains(acceptedImageFormats, format) || header.Width*header.Height == 0 {
		return nil, ErrImageFormat
	}
	if header.Width*header.Height > MaxImagePixels {
		return nil, errImageTooManyPixels
	}
	decoded, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true))
	if err != nil {
		return nil, ErrImageFormat
	}

	scaled := imaging.Fit(decoded, storedImageSidePx, storedImageSidePx, imaging.CatmullRom)
	background := imaging.New(scaled.Rect.Dx(), scaled.Rect.Dy(), color.White)
	opaque := imaging.Overlay(background, scaled, image.Point{}, 1)
	var output bytes.Buffer
	if err := imaging.Encode(&output, opaque, imaging.JPEG, imaging.JPEGQuality(storedJPEGQuality)); err != nil {
		return nil, fmt.Errorf("encode ad image: %w", err)
	}
	return output.Bytes(), nil
}

func formatImageURL(imageID *uuid.UUID) string {
	if imageID == nil {
		return ""
	}
	return imageURLPrefix + imageID.String()
}

// parseImageURL is the inverse of formatImageURL. Any other URL is invalid,
// since its host would learn the address of every driver who sees the ad.
func parseImageURL(imageURL string) (imageID *uuid.UUID, isValid bool) {
	if imageURL == "" {
		return nil, true
	}
	idText, hasPrefix := strings.CutPrefix(imageURL, imageURLPrefix)
	id, err := uuid.Parse(idText)
	return &id, hasPrefix && err == nil
}
