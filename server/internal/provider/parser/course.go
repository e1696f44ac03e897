package parser

import (
	"regexp"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

var blankLinesPattern = regexp.MustCompile(`\n{3,}`)

// ParseCourseNote returns the description on a course page as plain text, with its line breaks. It is the
// content between the first heading after the map and the next heading, and can be empty.
func ParseCourseNote(page []byte) (string, error) {
	root, err := parseDocument(page)
	if err != nil {
		return "", err
	}
	column := root.Find("div.courseright").First()
	// The first heading is the map's own, which also finds the description of a page without a map.
	headings := column.Find("h2, h3")
	if headings.Length() < 2 {
		return "", newError(ErrWrongPage, "the page has no course description")
	}
	if err := root.checkComplete(); err != nil {
		return "", err
	}
	heading := headings.Eq(1)
	if headingsAfterMap := column.Find("iframe").First().NextAllFiltered("h2, h3"); headingsAfterMap.Length() > 0 {
		heading = headingsAfterMap.First()
	}
	var text strings.Builder
	for node := heading.Get(0).NextSibling; node != nil && !isHeading(node); node = node.NextSibling {
		writePlainText(&text, node)
	}
	return cleanLines(text.String()), nil
}

func isHeading(node *html.Node) bool {
	return node.DataAtom == atom.H2 || node.DataAtom == atom.H3
}

func writePlainText(text *strings.Builder, node *html.Node) {
	if node.Type == html.TextNode {
		text.WriteString(strings.ReplaceAll(node.Data, "\n", " "))
		return
	}
	switch node.DataAtom {
	case atom.Script, atom.Style, atom.Iframe, atom.Noscript:
		return
	case atom.Br, atom.Li:
		text.WriteString("\n")
	case atom.P, atom.Div, atom.Ul, atom.Ol, atom.H4:
		text.WriteString("\n\n")
		defer text.WriteString("\n\n")
	}
	for child := range node.ChildNodes() {
		writePlainText(text, child)
	}
}

func cleanLines(text string) string {
	lines := strings.Split(text, "\n")
	for index, line := range lines {
		lines[index] = cleanText(line)
	}
	return blankLinesPattern.ReplaceAllString(strings.TrimSpace(strings.Join(lines, "\n")), "\n\n")
}
