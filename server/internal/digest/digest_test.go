package digest_test

import (
	"context"
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"slices"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/config"
	"sipdex/server/internal/digest"
	"sipdex/server/internal/domain"
	"sipdex/server/internal/testdb"
)

type receivedMail struct {
	header mail.Header
	body   string
}

// inbox is an SMTP session that accepts every message.
type inbox chan receivedMail

func (inbox) Reset()                               {}
func (inbox) Logout() error                        { return nil }
func (inbox) Mail(string, *smtp.MailOptions) error { return nil }
func (inbox) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (i inbox) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	i <- receivedMail{header: message.Header, body: string(body)}
	return err
}

func startSMTPServer(t *testing.T) (config.SMTP, inbox) {
	t.Helper()
	messages := make(inbox, 1)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return messages, nil }))
	serveResult := make(chan error)
	go func() { serveResult <- server.Serve(listener) }()
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		require.ErrorIs(t, <-serveResult, net.ErrClosed)
	})
	return config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: config.SecurityNone,
		From: "sipdex@example.com", To: []string{"curators@example.com"},
	}, messages
}

type fixedBarcodes []domain.PendingBarcode

func (f fixedBarcodes) ListPendingBarcodes(context.Context) ([]domain.PendingBarcode, error) {
	return f, nil
}

var oneBarcode = fixedBarcodes{{Code: "4006381333931", FlavorID: "holy-mojito-macaw", VoteCount: 1}}

func TestDigestListsPendingBarcodesByVotes(t *testing.T) {
	database := testdb.New(t)
	database.Exec(`INSERT INTO barcode_submissions (device_key_hash, code, flavor_id) VALUES
		('a', '4260160950010', 'holy-lions-lemonade'),
		('a', '4006381333931', 'holy-mojito-macaw'), ('b', '4006381333931', 'holy-mojito-macaw')`)
	settings, messages := startSMTPServer(t)

	require.NoError(t, digest.NewMailer(settings, database.Store).Send(t.Context()))

	message := <-messages
	assert.Equal(t, "<curators@example.com>", message.header.Get("To"))
	assert.Equal(t, "Sipdex barcodes to review: 2", message.header.Get("Subject"))
	assert.Contains(t, message.body,
		"2  4006381333931  holy-mojito-macaw\r\n    1  4260160950010  holy-lions-lemonade (now on 28-black-acai)")
}

func TestNoDigestIsSentWithoutPendingBarcodes(t *testing.T) {
	settings, messages := startSMTPServer(t)

	require.NoError(t, digest.NewMailer(settings, fixedBarcodes{}).Send(t.Context()))

	assert.Empty(t, messages)
}

func TestLongDigestCountsTheOmittedBarcodes(t *testing.T) {
	settings, messages := startSMTPServer(t)

	require.NoError(t, digest.NewMailer(settings, slices.Repeat(oneBarcode, 205)).Send(t.Context()))

	assert.Contains(t, (<-messages).body, "pending_barcodes has 5 more")
}

func TestDigestIsNotSentUnencryptedWhenStartTLSIsRequired(t *testing.T) {
	settings, messages := startSMTPServer(t)
	settings.Security = config.SecurityStartTLS

	require.ErrorContains(t, digest.NewMailer(settings, oneBarcode).Send(t.Context()), "STARTTLS")

	assert.Empty(t, messages)
}
