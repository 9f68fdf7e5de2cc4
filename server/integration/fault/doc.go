// Package fault runs two server processes under concurrent clients, injects faults, and requires that every
// acknowledged request takes effect exactly once. docs/verification.md describes it.
package fault
