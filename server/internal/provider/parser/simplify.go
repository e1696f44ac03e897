package parser

import (
	"bytes"
	"slices"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// A history of 1,000 results has about 27,000 tags. The limit keeps the tree of any page near 30 MB.
const maxTagCount = 100_000

var retainedAttributes = []string{"aria-sort", "class", "href", "id"}

// An HTML5 parser copies each unclosed formatting element into every later paragraph, so a few kilobytes of
// them can yield millions of nodes. At most one link is open at a time, so links can stay.
var formattingElements = []atom.Atom{
	atom.B, atom.Big, atom.Code, atom.Em, atom.Font, atom.I, atom.Nobr, atom.S, atom.Small, atom.Strike, atom.Strong, atom.Tt, atom.U,
}

// simplifyMarkup drops what no parser here reads, which bounds the memory of the tree built from an upload.
func simplifyMarkup(page []byte) (markup []byte, hasHTMLEndTag bool, err error) {
	var output bytes.Buffer
	tokenizer := html.NewTokenizer(bytes.NewReader(page))
	for tagCount := 0; tagCount <= maxTagCount; {
		switch tokenType := tokenizer.Next(); tokenType {
		case html.ErrorToken:
			return output.Bytes(), hasHTMLEndTag, nil
		case html.TextToken:
			output.WriteString(tokenizer.Token().String())
		case html.StartTagToken, html.SelfClosingTagToken, html.EndTagToken:
			tagCount++
			if tokenType == html.SelfClosingTagToken {
				tokenizer.NextIsNotRawText() // An SVG icon's <title/> has no end tag.
			}
			token := tokenizer.Token()
			hasHTMLEndTag = hasHTMLEndTag || (tokenType == html.EndTagToken && token.DataAtom == atom.Html)
			if !slices.Contains(formattingElements, token.DataAtom) {
				token.Attr = selectRetainedAttributes(token.Attr)
				output.WriteString(token.String())
			}
		}
	}
	return nil, false, newError(ErrWrongPage, "the page has more than %d tags", maxTagCount)
}

func selectRetainedAttributes(attributes []html.Attribute) []html.Attribute {
	var retained []html.Attribute
	for _, key := range retainedAttributes {
		if index := slices.IndexFunc(attributes, func(attribute html.Attribute) bool { return attribute.Key == key }); index >= 0 {
			retained = append(retained, attributes[index])
		}
	}
	return retained
}
