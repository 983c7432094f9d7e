package fakesmtp

import (
	"fmt"
	"io"
	"mime"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

// Message is a received mail with its parts decoded.
type Message struct {
	To          string       `json:"to"`
	Subject     string       `json:"subject"`
	Text        string       `json:"text"`
	HTML        string       `json:"html"`
	Attachments []Attachment `json:"attachments"`
}

// Attachment is a text file of a Message.
type Attachment struct {
	Filename string `json:"filename"`
	Content  string `json:"content"`
}

func parseMessage(reader io.Reader) (Message, error) {
	parsed, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return Message{}, fmt.Errorf("parse message: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(strings.Join(parsed.GetGenHeader(gomail.HeaderSubject), " "))
	if err != nil {
		return Message{}, fmt.Errorf("decode subject: %w", err)
	}

	message := Message{Subject: subject, Attachments: []Attachment{}}
	for _, part := range parsed.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return Message{}, fmt.Errorf("decode %s part: %w", part.GetContentType(), err)
		}
		if part.GetContentType() == gomail.TypeTextHTML {
			message.HTML = string(content)
		} else if part.GetContentType() == gomail.TypeTextPlain {
			message.Text = strings.ReplaceAll(string(content), "\r\n", "\n")
		}
	}
	for _, file := range parsed.GetAttachments() {
		var content strings.Builder
		if _, err := file.Writer(&content); err != nil {
			return Message{}, fmt.Errorf("decode attachment %s: %w", file.Name, err)
		}
		message.Attachments = append(message.Attachments, Attachment{Filename: file.Name, Content: content.String()})
	}
	return message, nil
}
