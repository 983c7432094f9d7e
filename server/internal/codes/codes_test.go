package codes_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/internal/codes"
)

func TestGenerateReturnsRequestedLength(t *testing.T) {
	assert.Len(t, codes.Generate(codes.InvitationLength), 12)
}

func TestGenerateOmitsAmbiguousCharacters(t *testing.T) {
	assert.Regexp(t, `^[2-9A-HJKMNP-Z]+$`, codes.Generate(10_000))
}

func TestNormalizeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	for _, typedCode := range []string{"K7M2QX", "k7m2qx", " K7M 2QX\n", "k7m-2qx", "K7M\u20132QX", "K7M\u00a02QX"} {
		assert.Equal(t, "K7M2QX", codes.Normalize(typedCode))
	}
}
