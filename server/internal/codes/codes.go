// Package codes generates and normalizes the codes that people read out and type.
package codes

import (
	"crypto/rand"
	"strings"
	"unicode"

	"golang.org/x/crypto/blake2b"
)

// Code lengths in characters.
const (
	PickupLength     = 6
	VoucherLength    = 6
	InvitationLength = 12
)

// alphabet omits 0, O, 1, I and L, which are easy to confuse.
const alphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

// Generate returns a cryptographically random code of length characters.
func Generate(length int) string {
	code := make([]byte, 0, length)
	for len(code) < length {
		var randomByte [1]byte
		rand.Read(randomByte[:])
		// Rejection sampling: a modulo by len(alphabet) would favor the first characters.
		if index := int(randomByte[0] % 32); index < len(alphabet) {
			code = append(code, alphabet[index])
		}
	}
	return string(code)
}

// Normalize converts typedCode to upper case and removes its spaces and hyphens.
func Normalize(typedCode string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, typedCode)
}

// Hash returns the BLAKE2b-256 digest under which a secret code is stored.
func Hash(code string) []byte {
	digest := blake2b.Sum256([]byte(code))
	return digest[:]
}
