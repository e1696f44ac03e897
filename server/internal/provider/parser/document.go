package parser

import (
	"bytes"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/PuerkitoBio/goquery"
	"golang.org/x/net/html/charset"
	"golang.org/x/text/unicode/norm"
)

const byteOrderMark = "\uFEFF"

var slugPattern = regexp.MustCompile(`^[a-z0-9-]{1,64}$`)

// document is a parsed page. An HTML5 parser accepts any prefix of a page, so truncation is recorded apart.
type document struct {
	*goquery.Document
	isTruncated bool
}

func parseDocument(page []byte) (document, error) {
	markup, hasHTMLEndTag, err := simplifyMarkup(decodeToUTF8(page))
	if err != nil {
		return document{}, err
	}
	root, err := goquery.NewDocumentFromReader(bytes.NewReader(markup))
	if err != nil {
		return document{}, newError(ErrWrongPage, "%v", err)
	}
	return document{Document: root, isTruncated: !hasHTMLEndTag}, nil
}

func (d document) checkComplete() error {
	if d.isTruncated {
		return newError(ErrIncomplete, "the page ends before its </html> tag")
	}
	return nil
}

// decodeToUTF8 prefers UTF-8 to the declared charset, which a page serialised by a script no longer has.
func decodeToUTF8(page []byte) []byte {
	if !utf8.Valid(page) {
		encoding, _, _ := charset.DetermineEncoding(page, "")
		if decoded, err := encoding.NewDecoder().Bytes(page); err == nil {
			page = decoded
		}
	}
	return bytes.TrimPrefix(page, []byte(byteOrderMark))
}

// cleanText collapses white space, including U+00A0, and drops invisible characters. Joiners stay, since
// some scripts spell with them.
func cleanText(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		isInvisible := unicode.In(character, unicode.Cc, unicode.Cf)
		if isInvisible && !unicode.In(character, unicode.White_Space, unicode.Join_Control) {
			return -1
		}
		return character
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visibleText), " "))
}

func getText(selection *goquery.Selection) string {
	return cleanText(selection.Text())
}

// listRowCells returns the td cells of each row in the bodies of table, without rows that have none.
func listRowCells(table *goquery.Selection) []*goquery.Selection {
	var rows []*goquery.Selection
	for _, row := range table.ChildrenFiltered("tbody").Children().EachIter() {
		if cells := row.ChildrenFiltered("td"); cells.Length() > 0 {
			rows = append(rows, cells)
		}
	}
	return rows
}
