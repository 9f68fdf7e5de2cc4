// Package abn validates Australian Business Numbers.
package abn

// Length is the digit count of an ABN.
const Length = 11

const checksumModulus = 89

var checksumWeights = [Length]int{10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19}

// IsValid reports whether digits is exactly 11 ASCII digits that pass the ABN checksum.
func IsValid(digits string) bool {
	if len(digits) != Length || digits[0] == '0' {
		return false
	}
	sum := -checksumWeights[0] // The algorithm subtracts 1 from the first digit.
	for index, weight := range checksumWeights {
		if digits[index] < '0' || digits[index] > '9' {
			return false
		}
		sum += int(digits[index]-'0') * weight
	}
	return sum%checksumModulus == 0
}
