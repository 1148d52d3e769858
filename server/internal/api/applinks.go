package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sipdex/server/internal/domain"
)

const (
	// appID is the iOS bundle identifier and the Android package name.
	appID           = "app.sipdex"
	claimedPaths    = "/t/*"
	appLinkCacheAge = "public, max-age=3600"
)

func (h *handlers) getAppleAppSiteAssociation(c *gin.Context) {
	if h.Config.AppleTeamID == "" {
		h.writeError(c, domain.Errorf(domain.CodeNotFound, "APPLE_TEAM_ID is not configured"))
		return
	}
	c.Header("Cache-Control", appLinkCacheAge)
	c.JSON(http.StatusOK, gin.H{"applinks": gin.H{"details": []gin.H{{
		"appIDs":     []string{h.Config.AppleTeamID + "." + appID},
		"components": []gin.H{{"/": claimedPaths}},
	}}}})
}

// Before Android 15 the paths come only from the app's intent filter.
func (h *handlers) getAssetLinks(c *gin.Context) {
	if len(h.Config.AndroidFingerprints) == 0 {
		h.writeError(c, domain.Errorf(domain.CodeNotFound, "ANDROID_CERT_FINGERPRINTS is not configured"))
		return
	}
	const relation = "delegate_permission/common.handle_all_urls"
	c.Header("Cache-Control", appLinkCacheAge)
	c.JSON(http.StatusOK, []gin.H{{
		"relation": []string{relation},
		"target": gin.H{
			"namespace":                "android_app",
			"package_name":             appID,
			"sha256_cert_fingerprints": h.Config.AndroidFingerprints,
		},
		"relation_extensions": gin.H{relation: gin.H{"dynamic_app_link_components": []gin.H{{"/": claimedPaths}}}},
	}})
}
