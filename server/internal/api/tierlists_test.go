package api_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sipdex/server/internal/api"
	"sipdex/server/internal/domain"
	"sipdex/server/internal/openapi"
)

func buildList(name string) openapi.TierListInput {
	return openapi.TierListInput{
		Name: name,
		Rows: []openapi.TierRow{
			{Tier: openapi.TierS, FlavorIDs: []string{mojitoID, lemonadeID}},
			{Tier: openapi.TierA, FlavorIDs: []string{}},
			{Tier: openapi.TierF, FlavorIDs: []string{"custom-1"}},
		},
		CustomFlavors: []openapi.SharedCustomFlavor{{ID: "custom-1", Name: "Elderflower Fizz", Brand: "Homemade"}},
	}
}

// buildCustomList spreads entryCount custom flavors with the longest allowed names over two rows.
func buildCustomList(entryCount int) openapi.TierListInput {
	list := openapi.TierListInput{Name: "Large", Rows: []openapi.TierRow{{Tier: openapi.TierS}, {Tier: openapi.TierA}}}
	for index := range entryCount {
		flavorID := fmt.Sprintf("00000000-0000-4000-8000-%012d", index)
		list.Rows[index%2].FlavorIDs = append(list.Rows[index%2].FlavorIDs, flavorID)
		list.CustomFlavors = append(list.CustomFlavors,
			openapi.SharedCustomFlavor{ID: flavorID, Name: strings.Repeat("ü", 80), Brand: strings.Repeat("ü", 60)})
	}
	return list
}

func encode(t testing.TB, body any) string {
	t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return string(encoded)
}

func (s *testServer) share(list openapi.TierListInput) openapi.TierListLink {
	s.t.Helper()
	return decode[openapi.TierListLink](s.t, s.send(http.MethodPost, "/tierlists", encode(s.t, list)))
}

func (s *testServer) stopSharing(link openapi.TierListLink) {
	s.t.Helper()
	s.write(http.MethodDelete, "/tierlists/"+link.Slug, "", headers{"X-Delete-Token": link.DeleteToken})
}

func TestLinkHasATenCharacterSlugOnThePublicURL(t *testing.T) {
	link := newServer(t, "PUBLIC_URL=https://sipdex.example/").share(buildList("Summer"))

	assert.Len(t, link.Slug, 10)
	assert.Equal(t, "https://sipdex.example/t/"+link.Slug, link.URL)
}

func TestSharedListIsReturnedAsItWasSent(t *testing.T) {
	server := newServer(t)
	expected := buildList("Summer 🍋")

	actual := decode[openapi.TierListInput](t, server.get("/tierlists/"+server.share(expected).Slug))

	assert.Equal(t, expected, actual)
}

func TestListWithoutRowsOrCustomFlavorsCanBeShared(t *testing.T) {
	server := newServer(t)
	link := server.share(openapi.TierListInput{Name: "Empty", Rows: []openapi.TierRow{}})

	assert.Equal(t, http.StatusOK, server.get("/tierlists/"+link.Slug).Code)
}

func TestListWith1000EntriesCanBeShared(t *testing.T) {
	assert.NotEmpty(t, newServer(t).share(buildCustomList(1000)).Slug)
}

func TestDeleteTokenIsStoredAsItsHash(t *testing.T) {
	server := newServer(t)
	link := server.share(buildList("Summer"))

	assert.Equal(t, "true",
		server.database.QueryText(`SELECT delete_token_hash = sha256($1) FROM tier_lists`, []byte(link.DeleteToken)))
}

func TestWrongDeleteTokenKeepsTheList(t *testing.T) {
	server := newServer(t)
	link, otherLink := server.share(buildList("Summer")), server.share(buildList("Winter"))

	response := server.send(http.MethodDelete, "/tierlists/"+link.Slug, "", headers{"X-Delete-Token": otherLink.DeleteToken})

	assertError(t, response, http.StatusForbidden, domain.CodeWrongDeleteToken, "X-Delete-Token")
	assert.Equal(t, 2, server.database.CountRows("tier_lists"))
}

func TestDeleteOfAnUnknownSlugIs404(t *testing.T) {
	response := newServer(t).send(http.MethodDelete, "/tierlists/abcdefghij", "",
		headers{"X-Delete-Token": strings.Repeat("A", 26)})

	assertError(t, response, http.StatusNotFound, domain.CodeNotFound, "abcdefghij")
}

func TestInvalidListIsRefusedWithItsCause(t *testing.T) {
	server := newServer(t)
	tooManyEntries := buildCustomList(1000)
	tooManyEntries.Rows[0].FlavorIDs = append(tooManyEntries.Rows[0].FlavorIDs, lemonadeID)
	withRows := func(rows string) string { return `{"name":"x","rows":[` + rows + `]}` }
	withCustom := func(flavors string) string { return `{"name":"x","rows":[],"customFlavors":[` + flavors + `]}` }

	for _, test := range []struct {
		cause string
		code  domain.Code
		body  string
	}{
		{`flavor "a" appears more than once`, domain.CodeInvalidTierList,
			withRows(`{"tier":"S","flavorIds":["a"]},{"tier":"F","flavorIds":["a"]}`)},
		{`tier "S" appears more than once`, domain.CodeInvalidTierList,
			withRows(`{"tier":"S","flavorIds":[]},{"tier":"S","flavorIds":[]}`)},
		{"1001 entries", domain.CodeInvalidTierList, encode(t, tooManyEntries)},
		{"name contains the control character U+0000", domain.CodeInvalidTierList, `{"name":"a\u0000","rows":[]}`},
		{"name is blank", domain.CodeInvalidTierList, `{"name":" ","rows":[]}`},
		{"brand of custom flavor a contains", domain.CodeInvalidTierList, withCustom(`{"id":"a","name":"x","brand":"\u0000"}`)},
		{"name of custom flavor a contains", domain.CodeInvalidTierList, withCustom(`{"id":"a","name":"\u0000","brand":""}`)},
		{`"a" is defined more than once`, domain.CodeInvalidTierList,
			withCustom(`{"id":"a","name":"x","brand":""},{"id":"a","name":"y","brand":""}`)},
		{`"imageUrl" is unsupported`, domain.CodeInvalidRequest, withCustom(`{"id":"a","name":"x","brand":"","imageUrl":"x"}`)},
		{"body.rows.0.tier", domain.CodeInvalidRequest, withRows(`{"tier":"E","flavorIds":[]}`)},
		{"body.name", domain.CodeInvalidRequest, encode(t, buildList(strings.Repeat("x", 61)))},
		{"UTF-8", domain.CodeInvalidRequest, "{\"name\":\"\xff\",\"rows\":[]}"},
	} {
		t.Run(test.cause, func(t *testing.T) {
			assertError(t, server.send(http.MethodPost, "/tierlists", test.body), http.StatusBadRequest, test.code, test.cause)
		})
	}
	assert.Zero(t, server.database.CountRows("tier_lists"))
}

func TestListWithAnUnknownFlavorIsRefused(t *testing.T) {
	list := buildList("Summer")
	list.CustomFlavors = nil

	response := newServer(t).send(http.MethodPost, "/tierlists", encode(t, list))

	assertError(t, response, http.StatusNotFound, domain.CodeUnknownFlavor, "custom-1")
}

func TestOversizedBodyIs413(t *testing.T) {
	response := newServer(t).send(http.MethodPost, "/tierlists", strings.Repeat(" ", api.MaxBodyBytes+1))

	assertError(t, response, http.StatusRequestEntityTooLarge, domain.CodeBodyTooLarge, "524288 bytes")
}

func TestListCreationHasItsOwnRateLimit(t *testing.T) {
	server := newServer(t, "TIER_LIST_LIMIT_PER_MINUTE=1")
	link := server.share(buildList("Summer"))

	response := server.send(http.MethodPost, "/tierlists", encode(t, buildList("Winter")))

	assert.Equal(t, http.StatusTooManyRequests, response.Code)
	assert.Equal(t, http.StatusOK, server.get("/tierlists/"+link.Slug).Code)
}
