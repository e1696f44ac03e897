package account

import (
	"testing"

	"saturdayfive/server/internal/domain"
)

func TestGeneratedCodeIsItsOwnNormalForm(t *testing.T) {
	for range 1000 {
		if code := generateCode(); len(code) != 9 || normaliseCode(code) != code[:4]+code[5:] {
			t.Fatalf("code %q normalises to %q", code, normaliseCode(code))
		}
	}
}

func TestTypedCodeIsNormalised(t *testing.T) {
	for _, typed := range []string{"10AB-CD12", "10abcd12", " 10ab cd12\n", "lOAB–CDI2", "１０ＡＢ－ＣＤ１２", "10AB\u00a0CD12"} {
		if actual := normaliseCode(typed); actual != "10ABCD12" {
			t.Errorf("%q: expected 10ABCD12, got %q", typed, actual)
		}
	}
}

func TestParseEmailReturnsTheCanonicalAddress(t *testing.T) {
	const typed, expected = " O'Neil+5k@Mail.Example.ORG\u00a0", "o'neil+5k@mail.example.org"

	if actual, err := parseEmail(typed); actual != expected {
		t.Errorf("expected %q, got %q, %v", expected, actual, err)
	}
}

func TestParseEmailRejectsAnythingButOneAddress(t *testing.T) {
	for _, typed := range []string{
		"alex", "alex@", "alex@localhost", "alex@[192.0.2.1]", "a b@example.com", "Alex <alex@example.com>",
		"a@example.com, b@example.com", "alex@example.com\r\nBcc: other@example.com",
	} {
		if _, err := parseEmail(typed); domain.GetCode(err) != domain.CodeInvalidRequest {
			t.Errorf("%q: expected %s, got %v", typed, domain.CodeInvalidRequest, err)
		}
	}
}
