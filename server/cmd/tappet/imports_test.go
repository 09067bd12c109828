package main

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestProductionBinaryContainsNoDevelopmentOrTestPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	packages := strings.Fields(string(output))

	require.Contains(t, packages, "tappet/server/internal/app")
	for _, name := range packages {
		assert.NotRegexp(t, `^tappet/server/(dev/|internal/test)|go-smtp|testify`, name)
	}
}
