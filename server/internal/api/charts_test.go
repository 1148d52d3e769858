package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/openapi"
	"sipdex/server/internal/slicesx"
)

func (s *testServer) getChartIDs(query string) []string {
	s.t.Helper()
	require.NoError(s.t, s.Charts.Refresh(s.t.Context()))
	chart := decode[openapi.Chart](s.t, s.get("/charts"+query))
	return slicesx.Map(chart.Entries, func(entry openapi.ChartEntry) string { return entry.FlavorID })
}

func TestChartOrdersByAverageThenCountThenID(t *testing.T) {
	server := newServer(t)
	server.rateAll("lipton-lemon", 9, 9, 9)
	server.rateAll(mojitoID, 6.7, 6.7, 6.7, 6.7)
	server.rateAll(acaiID, 6.6, 6.7, 6.8)
	server.rateAll(lemonadeID, 6.7, 6.7, 6.7)

	assert.Equal(t, []string{"lipton-lemon", mojitoID, acaiID, lemonadeID}, server.getChartIDs(""))
}

func TestChartLeavesOutFlavorsWithTwoRatings(t *testing.T) {
	server := newServer(t)
	server.rateAll(lemonadeID, 10, 10)
	server.rateAll(mojitoID, 1, 1, 1)

	assert.Equal(t, []string{mojitoID}, server.getChartIDs(""))
}

func TestChartLeavesOutDiscontinuedFlavors(t *testing.T) {
	server := newServer(t)
	server.rateAll(lemonadeID, 10, 10, 10)
	server.database.Exec(`UPDATE flavors SET active = false WHERE id = $1`, lemonadeID)

	assert.Empty(t, server.getChartIDs(""))
}

func TestChartFilters(t *testing.T) {
	server := newServer(t)
	server.rateAll(lemonadeID, 5, 5, 5)
	server.rateAll(acaiID, 5, 5, 5)

	for query, expected := range map[string][]string{
		"?brandId=holy":                 {lemonadeID},
		"?category=energy":              {acaiID},
		"?brandId=holy&category=energy": {},
		"?brandId=no-such-brand":        {},
	} {
		assert.Equal(t, expected, server.getChartIDs(query), query)
	}
}

func TestChartIsLimitedTo50AfterFiltering(t *testing.T) {
	server := newServer(t)
	server.database.Exec(`INSERT INTO community_ratings (device_key_hash, flavor_id, score)
		SELECT int4send(device), id, 5 FROM flavors, generate_series(1, 3) device`)

	assert.Len(t, server.getChartIDs(""), 50)
	assert.Len(t, server.getChartIDs("?brandId=yfood"), server.database.CountRows("flavors WHERE brand_id = 'yfood'"))
}

func TestChartOutlastsAFailedRefresh(t *testing.T) {
	server := newServer(t)
	server.rateAll(lemonadeID, 6, 7, 8)
	require.NoError(t, server.Charts.Refresh(t.Context()))
	server.database.StartOutage()

	require.Error(t, server.Charts.Refresh(t.Context()))

	assert.JSONEq(t, `{"entries":[{"flavorId":"`+lemonadeID+`","average":7,"count":3}]}`, server.get("/charts").Body.String())
}

func TestUnknownChartCategoryIsRefused(t *testing.T) {
	assertError(t, newServer(t).get("/charts?category=soup"), http.StatusBadRequest, domain.CodeInvalidRequest, "category")
}
