// Package keyedhash hashes values that the database must recognize but not disclose.
package keyedhash

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
)

// Compute returns a hash of value that cannot be reversed without secret. Each purpose gives a
// different hash of the same value.
func Compute(secret []byte, purpose, value string) string {
	mac := hmac.New(sha256.New, secret)
	mac.Write([]byte(purpose + "\n" + value))
	return hex.EncodeToString(mac.Sum(nil))
}
