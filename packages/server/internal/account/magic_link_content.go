package account

import (
	"context"
	"embed"
	"errors"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"covey.app/server/internal/api"
	"covey.app/server/internal/mail"
)

//go:embed templates
var templateFiles embed.FS

var (
	emailTextTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/email.txt.tmpl"))
	emailHTMLTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/email.html.tmpl"))
	pageTemplate      = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/page.html.tmpl"))
)

type emailContent struct {
	Subject         string
	Introduction    string
	ButtonLabel     string
	URL             string
	LifetimeMinutes float64
}

var emailContentByPurpose = map[api.MagicLinkPurpose]emailContent{
	api.MagicLinkPurposeSignIn: {
		Subject:      "Sign in to Covey",
		Introduction: "Open this link on the phone where Covey is installed, and you're in. No password needed.",
		ButtonLabel:  "Sign in",
	},
	api.MagicLinkPurposeResetPassword: {
		Subject:      "Reset your Covey password",
		Introduction: "Open this link on the phone where Covey is installed to choose a new password.",
		ButtonLabel:  "Choose a new password",
	},
}

func renderMagicLinkEmail(link magicLink, pageURL string) (mail.Message, error) {
	content := emailContentByPurpose[link.Purpose]
	content.URL, content.LifetimeMinutes = pageURL, MagicLinkLifetime.Minutes()
	var text, html strings.Builder
	err := errors.Join(emailTextTemplate.Execute(&text, content), emailHTMLTemplate.Execute(&html, content))
	return mail.Message{To: link.Email, Subject: content.Subject, Text: text.String(), HTML: html.String()}, err
}

// RenderMagicLinkPage returns the HTML page that hands token to the app. It leaves the link
// unused, because mail scanners follow links.
func (s *Service) RenderMagicLinkPage(ctx context.Context, token string) (string, error) {
	_, err := s.findMagicLink(s.deps.DB.WithContext(ctx), token)
	if err != nil && !errors.Is(err, errInvalidMagicLink) {
		return "", err
	}
	var page strings.Builder
	err = pageTemplate.Execute(&page, map[string]any{"IsValid": err == nil, "Token": token})
	return page.String(), err
}
