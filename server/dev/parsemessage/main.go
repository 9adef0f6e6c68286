// Command parsemessage reads one {"text","now","timeZone"} object per stdin line and prints each parse result.
package main

import (
	"encoding/json"
	"fmt"
	"io"
	"log"
	"os"
	"time"
	_ "time/tzdata"

	"beres/server/internal/parser"
)

type request struct {
	Text     string    `json:"text"`
	Now      time.Time `json:"now"`
	TimeZone string    `json:"timeZone"`
}

func main() {
	if err := parseMessages(os.Stdin, os.Stdout); err != nil {
		log.Fatal(err)
	}
}

func parseMessages(input io.Reader, output io.Writer) error {
	decoder, encoder := json.NewDecoder(input), json.NewEncoder(output)
	for decoder.More() {
		var message request
		if err := decoder.Decode(&message); err != nil {
			return fmt.Errorf("decode request: %w", err)
		}
		location, err := time.LoadLocation(message.TimeZone)
		if err != nil {
			return fmt.Errorf("load timeZone: %w", err)
		}
		if err := encoder.Encode(parser.Parse(message.Text, message.Now.In(location))); err != nil {
			return fmt.Errorf("encode result: %w", err)
		}
	}
	return nil
}
