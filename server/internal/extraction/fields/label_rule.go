package fields

import (
	"regexp"
	"strings"
)

// rule gives a weight to the labels that match pattern. A weight of 0 rejects them.
type rule struct {
	pattern *regexp.Regexp
	weight  float64
}

// newRule returns a rule that matches any of patterns.
func newRule(weight float64, patterns ...string) rule {
	return rule{regexp.MustCompile(strings.Join(patterns, "|")), weight}
}

// matchLabels returns the weight of the first rule that matches the first label that any rule matches.
func matchLabels(labels []label, rules []rule) (weight float64, matched label, isMatched bool) {
	for _, candidate := range labels {
		for _, current := range rules {
			if current.pattern.MatchString(candidate.text) || candidate.textBeforeNote != "" && current.pattern.MatchString(candidate.textBeforeNote) {
				return current.weight, candidate, true
			}
		}
	}
	return 0, label{}, false
}
