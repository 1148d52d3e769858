package api

import (
	"github.com/gin-gonic/gin"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/openapi"
)

func (h *handlers) SubmitBarcode(c *gin.Context, params openapi.SubmitBarcodeParams) {
	var input openapi.BarcodeSubmissionInput
	if !h.bindJSON(c, &input) {
		return
	}
	if err := domain.ValidateBarcode(input.Code); err != nil {
		h.writeError(c, err)
		return
	}
	device := domain.HashDeviceKey(params.XDeviceKey)
	h.writeResult(c, h.Store.SubmitBarcode(c.Request.Context(), device, input.Code, input.FlavorID))
}

func (h *handlers) WithdrawBarcode(c *gin.Context, code string, params openapi.WithdrawBarcodeParams) {
	h.writeResult(c, h.Store.WithdrawBarcode(c.Request.Context(), domain.HashDeviceKey(params.XDeviceKey), code))
}
