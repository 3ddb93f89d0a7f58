package publication

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"

	"gorm.io/gorm"
)

const (
	// The alphabet has no vowel, so a code spells no word, and none of the look-alikes 0, 1, L, S, Z and B.
	codeAlphabet = "23456789CDFGHJKMNPQRTVWXY"
	codeLength   = 6
)

var codeSeparatorRemover = strings.NewReplacer(" ", "", "-", "")

// NormalizeCode ignores case, spaces and hyphens. It reports false if input cannot be a public code.
func NormalizeCode(input string) (string, bool) {
	code := strings.ToUpper(codeSeparatorRemover.Replace(input))
	return code, len(code) == codeLength && strings.Trim(code, codeAlphabet) == ""
}

// generateUnusedCode leaves the race between two events that draw the same code to the unique index.
func generateUnusedCode(tx *gorm.DB) (string, error) {
	for {
		code := make([]byte, codeLength)
		for index := range code {
			alphabetIndex, err := rand.Int(rand.Reader, big.NewInt(int64(len(codeAlphabet))))
			if err != nil {
				return "", fmt.Errorf("generate public code: %w", err)
			}
			code[index] = codeAlphabet[alphabetIndex.Int64()]
		}
		var useCount int64
		if err := tx.Model(&Publication{}).Where("public_code = ?", string(code)).Count(&useCount).Error; err != nil {
			return "", fmt.Errorf("check public code: %w", err)
		}
		if useCount == 0 {
			return string(code), nil
		}
	}
}
