package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tappet/server/internal/mail"
)

func TestTemplateKeepsValuesAsText(t *testing.T) {
	template := mail.MustParseTemplate(`
		{{define "heading"}}{{.}}{{end}}{{define "preheader"}}{{.}}{{end}}{{define "footer"}}{{.}}{{end}}
		{{define "content"}}{{template "button" (link . "https://tappet.test/garage")}}{{end}}`)

	actual, err := template.Render("<script>alert(1)</script>")

	require.NoError(t, err)
	assert.NotContains(t, actual, "<script>")
	assert.Regexp(t, `href="https://tappet.test/garage".*>&lt;script&gt;alert\(1\)&lt;/script&gt;</a>`, actual)
}
