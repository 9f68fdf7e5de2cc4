package fields

import "regexp"

// rule gives a weight to the labels that match pattern. A weight of 0 rejects them.
type rule struct {
	pattern *regexp.Regexp
	weight  float64
}

func newRule(weight float64, pattern string) rule { return rule{regexp.MustCompile(pattern), weight} }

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
