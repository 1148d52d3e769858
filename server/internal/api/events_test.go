package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sipdex/server/internal/domain"
)

func TestEventsAreCountedPerName(t *testing.T) {
	server := newServer(t)

	for _, name := range []string{"app_opened", "flavor_rated", "app_opened"} {
		server.write(http.MethodPost, "/events", `{"name":"`+name+`"}`)
	}

	assert.Equal(t, "app_opened 2, flavor_rated 1", server.database.QueryText(
		`SELECT string_agg(name || ' ' || total, ', ' ORDER BY name)
		 FROM (SELECT name, sum(count) AS total FROM event_counts GROUP BY name) totals`))
}

func TestUnknownEventNameIsRefused(t *testing.T) {
	response := newServer(t).send(http.MethodPost, "/events", `{"name":"secret"}`)

	assertError(t, response, http.StatusBadRequest, domain.CodeInvalidRequest, "body.name")
}

func TestEventWithAPropertyIsRefused(t *testing.T) {
	response := newServer(t).send(http.MethodPost, "/events", `{"name":"app_opened","flavorId":"x"}`)

	assertError(t, response, http.StatusBadRequest, domain.CodeInvalidRequest, "flavorId")
}
