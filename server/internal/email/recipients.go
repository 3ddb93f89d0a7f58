package email

import (
	"errors"
	"fmt"
	"net/mail"
	"slices"
	"strings"
)

// The causes of a RecipientError.
var (
	ErrInvalidRecipient    = errors.New("a recipient is not an email address")
	ErrRecipientNotAllowed = errors.New("a recipient is outside EMAIL_ALLOWED_RECIPIENTS")
)

// RecipientError lists the addresses for which a request was refused.
type RecipientError struct {
	Cause     error
	Addresses []string
}

func (e *RecipientError) Error() string { return e.Cause.Error() }

func (e *RecipientError) Unwrap() error { return e.Cause }

// Allowlist holds lowercase addresses, domains and "*". The zero value allows no recipient.
type Allowlist struct {
	entries []string
}

// ParseAllowlist reads a comma-separated list. A domain may start with "@", and does not cover its subdomains.
func ParseAllowlist(list string) (Allowlist, error) {
	var allowlist Allowlist
	for item := range strings.SplitSeq(strings.ToLower(list), ",") {
		entry := strings.TrimPrefix(strings.TrimSpace(item), "@")
		isAddressOrDomain := isBareAddress(entry) || isBareAddress("postmaster@"+entry)
		if entry != "*" && (!isAddressOrDomain || strings.Contains(entry, "*")) {
			return Allowlist{}, fmt.Errorf("entry %q is not an address, a domain or *", item)
		}
		allowlist.entries = append(allowlist.entries, entry)
	}
	return allowlist, nil
}

// Allows reports whether a message may be sent to the bare address.
func (a Allowlist) Allows(address string) bool {
	address = strings.ToLower(address)
	if slices.Contains(a.entries, "*") || slices.Contains(a.entries, address) {
		return true
	}
	localPart, domain, _ := strings.Cut(address, "@")
	// Some mail servers forward user%other.example@club.example and other.example!user@club.example to the other domain.
	return slices.Contains(a.entries, domain) && !strings.ContainsAny(localPart, "%!")
}

func isBareAddress(address string) bool {
	parsed, err := mail.ParseAddress(address)
	return err == nil && parsed.Address == address
}

func (a Allowlist) validateRecipients(addresses []string) error {
	if refused := slices.DeleteFunc(slices.Clone(addresses), isBareAddress); len(refused) > 0 {
		return &RecipientError{Cause: ErrInvalidRecipient, Addresses: refused}
	}
	if refused := slices.DeleteFunc(slices.Clone(addresses), a.Allows); len(refused) > 0 {
		return &RecipientError{Cause: ErrRecipientNotAllowed, Addresses: refused}
	}
	return nil
}

// createDeliveries returns one pending delivery for each distinct address.
func createDeliveries(addresses []string) []Delivery {
	var deliveries []Delivery
	for index, address := range addresses {
		if !slices.ContainsFunc(deliveries, func(other Delivery) bool { return strings.EqualFold(other.Address, address) }) {
			deliveries = append(deliveries, Delivery{Address: address, SortOrder: index, Status: StatusPending})
		}
	}
	return deliveries
}
