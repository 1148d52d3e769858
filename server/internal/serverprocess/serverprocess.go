// Package serverprocess runs `sipdex serve` as a child process, for fault tests and benchmarks.
package serverprocess

import (
	"bufio"
	"bytes"
	"context"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"time"
)

const (
	requestTimeout     = 20 * time.Second
	maxIdleConnections = 64
	// DeviceKeyFormat formats an integer as a device key.
	DeviceKeyFormat = "00000000-0000-4000-8000-%012d"
)

// Process is a running server.
type Process struct {
	// Address is the host and port that the server listens on.
	Address string
	command *exec.Cmd
	client  *http.Client
}

// Start returns once the server listens. It gets only the given settings, as "NAME=value", and
// by default a free loopback port and no effective rate limit. Canceling ctx kills it.
func Start(ctx context.Context, executable string, settings ...string) (*Process, error) {
	command := exec.CommandContext(ctx, executable, "serve")
	command.Env = append([]string{
		"HTTP_ADDR=127.0.0.1:0", "RATE_LIMIT_PER_MINUTE=1000000000", "TIER_LIST_LIMIT_PER_MINUTE=1000000000",
	}, settings...)
	logs, err := command.StderrPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, err
	}

	var startupLog bytes.Buffer
	lines := bufio.NewScanner(io.TeeReader(logs, &startupLog))
	for lines.Scan() {
		if _, address, found := strings.Cut(lines.Text(), "msg=listening address="); found {
			// The server would block on a full pipe.
			go func() { _, _ = io.Copy(io.Discard, logs) }()
			transport := &http.Transport{MaxIdleConnsPerHost: maxIdleConnections, DisableCompression: true}
			client := &http.Client{Transport: transport, Timeout: requestTimeout}
			return &Process{Address: address, command: command, client: client}, nil
		}
	}
	return nil, fmt.Errorf("server ended during startup: %w: %s", command.Wait(), &startupLog)
}

// Request is an HTTP request to the server. Path includes the query.
type Request struct {
	Method  string
	Path    string
	Body    string
	Headers map[string]string
}

// NewDeviceRequest returns a request with the key of a numbered device.
func NewDeviceRequest(deviceNumber int, method, path, body string) Request {
	headers := map[string]string{"X-Device-Key": fmt.Sprintf(DeviceKeyFormat, deviceNumber)}
	return Request{Method: method, Path: path, Body: body, Headers: headers}
}

// Send returns the response body, or an error unless the status is 2xx.
func (p *Process) Send(ctx context.Context, request Request) ([]byte, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, "http://"+p.Address+request.Path,
		strings.NewReader(request.Body))
	if err != nil {
		return nil, err
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	for name, value := range request.Headers {
		httpRequest.Header.Set(name, value)
	}
	response, err := p.client.Do(httpRequest)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err == nil && response.StatusCode >= http.StatusMultipleChoices {
		err = &StatusError{Status: response.StatusCode, Body: string(body)}
	}
	return body, err
}

// StatusError is a response whose status is not 2xx.
type StatusError struct {
	Status int
	Body   string
}

func (e *StatusError) Error() string { return fmt.Sprintf("status %d: %s", e.Status, e.Body) }

// GetPID returns the process id.
func (p *Process) GetPID() int { return p.command.Process.Pid }

// Stop asks for a graceful shutdown, and returns an error unless the exit status is 0.
func (p *Process) Stop() error {
	return p.signalAndWait(syscall.SIGTERM)
}

// Kill ends the process as a crash would, and returns its exit error.
func (p *Process) Kill() error {
	return p.signalAndWait(os.Kill)
}

func (p *Process) signalAndWait(signal os.Signal) error {
	p.client.CloseIdleConnections()
	if err := p.command.Process.Signal(signal); err != nil {
		return err
	}
	return p.command.Wait()
}
