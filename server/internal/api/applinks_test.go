package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sipdex/server/internal/domain"
)

func TestAppleAssociationClaimsOnlyTierListPages(t *testing.T) {
	response := newServer(t, "APPLE_TEAM_ID=ABCDE12345").get("/.well-known/apple-app-site-association")

	assert.JSONEq(t, `{"applinks":{"details":[{"appIDs":["ABCDE12345.app.sipdex"],"components":[{"/":"/t/*"}]}]}}`,
		response.Body.String())
}

func TestAssetLinksNameThePackageAndItsCertificates(t *testing.T) {
	response := newServer(t, "ANDROID_CERT_FINGERPRINTS=AA:BB,CC:DD").get("/.well-known/assetlinks.json")

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.sipdex", "sha256_cert_fingerprints": ["AA:BB", "CC:DD"]},
		"relation_extensions": {"delegate_permission/common.handle_all_urls": {"dynamic_app_link_components": [{"/": "/t/*"}]}}
	}]`, response.Body.String())
}

func TestUnconfiguredAppLinkFileNamesItsSetting(t *testing.T) {
	server := newServer(t)
	for file, setting := range map[string]string{
		"apple-app-site-association": "APPLE_TEAM_ID", "assetlinks.json": "ANDROID_CERT_FINGERPRINTS",
	} {
		assertError(t, server.get("/.well-known/"+file), http.StatusNotFound, domain.CodeNotFound, setting)
	}
}
