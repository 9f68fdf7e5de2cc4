// Package simulation runs seeded random operations against the real services and against a small model of the
// business rules, and requires that they agree. docs/verification.md describes it.
//
// The model_ files import nothing from the server.
package simulation
