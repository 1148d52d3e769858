// Package digest mails the curators the barcodes that await review.
package digest

import (
	"context"
	"fmt"
	"strings"

	"github.com/wneessen/go-mail"

	"sipdex/server/internal/config"
	"sipdex/server/internal/domain"
)

const maxListedBarcodes = 200

type barcodeLister interface {
	ListPendingBarcodes(ctx context.Context) ([]domain.PendingBarcode, error)
}

// Mailer sends the digest.
type Mailer struct {
	smtp     config.SMTP
	barcodes barcodeLister
}

// NewMailer opens no connection.
func NewMailer(smtp config.SMTP, barcodes barcodeLister) *Mailer {
	return &Mailer{smtp: smtp, barcodes: barcodes}
}

// Send mails the digest, unless no barcode is pending.
func (m *Mailer) Send(ctx context.Context) error {
	barcodes, err := m.barcodes.ListPendingBarcodes(ctx)
	if err != nil || len(barcodes) == 0 {
		return err
	}
	message := mail.NewMsg()
	if err := message.From(m.smtp.From); err != nil {
		return fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	if err := message.To(m.smtp.To...); err != nil {
		return fmt.Errorf("parse SMTP_TO: %w", err)
	}
	message.Subject(fmt.Sprintf("Sipdex barcodes to review: %d", len(barcodes)))
	message.SetBodyString(mail.TypeTextPlain, formatBody(barcodes))

	client, err := mail.NewClient(m.smtp.Host, m.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send digest: %w", err)
	}
	return nil
}

func (m *Mailer) buildClientOptions() []mail.Option {
	// go-mail requires STARTTLS by default.
	options := []mail.Option{mail.WithPort(m.smtp.Port)}
	switch m.smtp.Security {
	case config.SecurityTLS:
		options = append(options, mail.WithSSL())
	case config.SecurityNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if m.smtp.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(m.smtp.Username), mail.WithPassword(m.smtp.Password))
	}
	return options
}

func formatBody(barcodes []domain.PendingBarcode) string {
	lines := []string{"Votes  Barcode        Flavor"}
	for _, barcode := range barcodes[:min(len(barcodes), maxListedBarcodes)] {
		line := fmt.Sprintf("%5d  %s  %s", barcode.VoteCount, barcode.Code, barcode.FlavorID)
		if barcode.CurrentFlavorID != nil {
			line += fmt.Sprintf(" (now on %s)", *barcode.CurrentFlavorID)
		}
		lines = append(lines, line)
	}
	if omittedCount := len(barcodes) - maxListedBarcodes; omittedCount > 0 {
		lines = append(lines, fmt.Sprintf("The view pending_barcodes has %d more.", omittedCount))
	}
	lines = append(lines, "",
		"To accept one:",
		"UPDATE barcode_submissions SET status = 'accepted' WHERE code = '...' AND flavor_id = '...';",
		"To reject one, set status = 'rejected'.")
	return strings.Join(lines, "\n")
}
