// Package api holds the request, response and socket message types that are
// generated from api/openapi.yaml. It does not depend on Fiber.
package api
