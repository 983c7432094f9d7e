package account

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"fmt"

	"golang.org/x/crypto/blake2b"

	"frischweg.de/server/internal/apitypes"
)

func (s *Service) encryptRefreshToken(refreshToken string) ([]byte, error) {
	aead, err := s.newCipher()
	if err != nil {
		return nil, err
	}
	return aead.Seal(nil, nil, []byte(refreshToken), nil), nil
}

func (s *Service) revokeRefreshToken(ctx context.Context, encryptedRefreshToken []byte) error {
	provider, err := s.findProvider(apitypes.SignInProviderIDApple)
	if err != nil {
		return err
	}
	aead, err := s.newCipher()
	if err != nil {
		return err
	}
	refreshToken, err := aead.Open(nil, nil, encryptedRefreshToken, nil)
	if err != nil {
		return fmt.Errorf("decrypt refresh token with ENCRYPTION_SECRET: %w", err)
	}
	return provider.RevokeRefreshToken(ctx, string(refreshToken))
}

// newCipher returns AES-256-GCM, which generates each nonce and prepends it to the ciphertext.
func (s *Service) newCipher() (cipher.AEAD, error) {
	key := blake2b.Sum256(s.EncryptionSecret)
	block, err := aes.NewCipher(key[:])
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	return cipher.NewGCMWithRandomNonce(block)
}
