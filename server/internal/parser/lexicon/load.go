package lexicon

import (
	"embed"
	"fmt"
	"io/fs"
	"strconv"
	"strings"
	"sync"

	"github.com/samber/lo"
)

//go:embed data/*.txt
var dataFiles embed.FS

var (
	loadOnce         sync.Once
	loadedVocabulary *vocabulary
)

// getVocabulary runs for every word, where sync.OnceValue is measurably slower.
func getVocabulary() *vocabulary {
	loadOnce.Do(loadVocabulary)
	return loadedVocabulary
}

// The files are embedded, so a read error is a programming error that every test reports.
func loadVocabulary() {
	loadedVocabulary = buildVocabulary(lo.Must(readPhrases(dataFiles)))
}

type phrase struct {
	words []string
	entry
}

func readPhrases(files fs.FS) ([]phrase, error) {
	paths, err := fs.Glob(files, "data/*.txt")
	if err != nil {
		return nil, fmt.Errorf("list lexicon files: %w", err)
	}
	var phrases []phrase
	for _, path := range paths {
		content, err := fs.ReadFile(files, path)
		if err != nil {
			return nil, fmt.Errorf("read lexicon file: %w", err)
		}
		filePhrases, err := parseFile(string(content))
		if err != nil {
			return nil, fmt.Errorf("parse %s: %w", path, err)
		}
		phrases = append(phrases, filePhrases...)
	}
	return phrases, nil
}

// parseFile reads "[class]" headings followed by lines of "value = phrase, phrase". The value is optional.
func parseFile(content string) ([]phrase, error) {
	var phrases []phrase
	var className string
	for line := range strings.Lines(content) {
		line = strings.TrimSpace(line)
		if line == "" || line[0] == '#' {
			continue
		}
		if line[0] == '[' {
			className = strings.Trim(line, "[]")
			continue
		}
		class, isDeclared := classesByName[className]
		if !isDeclared {
			return nil, fmt.Errorf("unknown class %q", className)
		}
		var value Value
		if label, patterns, hasValue := strings.Cut(line, " = "); hasValue {
			number, _ := strconv.Atoi(label) // Zero for a label that is not an integer.
			value, line = Value{Label: label, Number: number}, patterns
		}
		for pattern := range strings.SplitSeq(line, ",") {
			for _, text := range expandPattern(pattern) {
				words := strings.Fields(text)
				if len(words) == 0 || strings.ContainsAny(text, "(|)") {
					return nil, fmt.Errorf("invalid pattern %q in class %q", pattern, className)
				}
				phrases = append(phrases, phrase{words, entry{class, value}})
			}
		}
	}
	return phrases, nil
}

// expandPattern turns "remind (me|us|)" into "remind me", "remind us" and "remind".
func expandPattern(pattern string) []string {
	prefix, rest, _ := strings.Cut(pattern, "(")
	group, suffix, hasGroup := strings.Cut(rest, ")")
	if !hasGroup {
		return []string{pattern}
	}
	var texts []string
	for _, ending := range expandPattern(suffix) {
		for option := range strings.SplitSeq(group, "|") {
			texts = append(texts, prefix+option+ending)
		}
	}
	return texts
}
