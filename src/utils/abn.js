const CHECKSUM_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
const CHECKSUM_MODULUS = 89;

/** Reports whether `digits`, without separators, is 11 digits that pass the ABN checksum. */
export function isValidAbn(digits) {
  if (!/^[1-9]\d{10}$/.test(digits)) {
    return false;
  }
  const weightedSum = CHECKSUM_WEIGHTS.reduce((sum, weight, index) => {
    const digit = Number(digits[index]) - (index === 0 ? 1 : 0);
    return sum + digit * weight;
  }, 0);
  return weightedSum % CHECKSUM_MODULUS === 0;
}
