// Package adload tests and measures ad serving at scale: a simulated week, and
// benchmarks of the two requests whose cost could grow with the data.
package adload
