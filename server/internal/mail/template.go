package mail

import (
	_ "embed"
	"fmt"
	"html/template"
	"strings"
)

//go:embed layout.html
var layoutSource string

// Template is the branded HTML layout with the content of one kind of email.
type Template struct {
	layout *template.Template
}

type link struct {
	Label string
	URL   string
}

// MustParseTemplate fills the layout from source, which defines the templates "heading",
// "preheader" (the preview line in an inbox), "content" and "footer". It panics on a syntax error.
//
// Content can use {{template "button" (link "Open Tappet" .URL)}}, and the classes text, muted,
// tint, overdue, due-soon and divider, which switch its inline light colors to the dark theme.
func MustParseTemplate(source string) Template {
	functions := template.FuncMap{"link": func(label, url string) link { return link{Label: label, URL: url} }}
	layout := template.Must(template.New("layout").Funcs(functions).Parse(layoutSource))
	return Template{layout: template.Must(layout.Parse(source))}
}

// Render returns the HTML document for data, with every value escaped.
func (t Template) Render(data any) (string, error) {
	var document strings.Builder
	if err := t.layout.Execute(&document, data); err != nil {
		return "", fmt.Errorf("render email template: %w", err)
	}
	return document.String(), nil
}
