package recordsync

import (
	"math"
	"slices"
)

const (
	maxPriceMajor  = 1_000_000
	maxAmountMajor = 1_000_000_000
	// The price limit of a currency with four fraction digits, the highest. It applies to sale lines
	// in every currency, because a line can copy a price that predates a currency change.
	maxLinePriceMinor = maxPriceMajor * 10_000
	// The largest integer that the app can read back exactly.
	maxSafeInteger = 1<<53 - 1
)

// ISO 4217 minor units that differ from the usual two digits.
var currenciesByFractionDigits = map[int][]string{
	0: {"BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW", "PYG", "RWF", "UGX", "UYI", "VND", "VUV", "XAF", "XOF", "XPF"},
	3: {"BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"},
	4: {"CLF", "UYW"},
}

// amountLimits are in one currency's minor unit.
type amountLimits struct {
	maxPrice  int64
	maxAmount int64
}

func getAmountLimits(currency string) amountLimits {
	fractionDigits := 2
	for digits, currencies := range currenciesByFractionDigits {
		if slices.Contains(currencies, currency) {
			fractionDigits = digits
		}
	}
	minorPerMajor := int64(math.Pow10(fractionDigits))
	return amountLimits{maxPrice: maxPriceMajor * minorPerMajor, maxAmount: maxAmountMajor * minorPerMajor}
}
