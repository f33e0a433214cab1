// Package httpapi serves the REST API that api/openapi.yaml describes.
package httpapi
