package email

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAllowlistMatchesAddressesDomainsAndWildcard(t *testing.T) {
	for _, testCase := range []struct {
		list, address string
		expected      bool
	}{
		{"*", "press@other.example", true},
		{"office@club.example", "Office@Club.example", true},
		{"office@club.example", "jury@club.example", false},
		{"other.example, @Club.example", "jury@club.example", true},
		{"club.example", "jury@myclub.example", false},
		{"club.example", "jury@mail.club.example", false},
		{"club.example", "club.example@other.example", false},
		{"club.example", "press%other.example@club.example", false},
		{"club.example", "other.example!press@club.example", false},
	} {
		allowlist, err := ParseAllowlist(testCase.list)

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, allowlist.Allows(testCase.address), "%q in %q", testCase.address, testCase.list)
	}
}
