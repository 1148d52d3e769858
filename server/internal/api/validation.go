package api

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"sipdex/server/internal/domain"
	"sipdex/server/internal/openapi"
)

var pathParameter = regexp.MustCompile(`\{(\w+)\}`)

// newValidationMiddleware checks requests against openapi.yaml. It reuses the route that Gin
// matched, and keeps the validator's structured errors for describeValidationError.
func (h *handlers) newValidationMiddleware() (gin.HandlerFunc, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI spec: %w", err)
	}
	pathItems := map[string]*openapi3.PathItem{}
	for path, pathItem := range spec.Paths.Map() {
		pathItems[pathParameter.ReplaceAllString(path, ":$1")] = pathItem
	}
	options := &openapi3filter.Options{SkipSettingDefaults: true}

	return func(c *gin.Context) {
		pathItem := pathItems[c.FullPath()]
		input := &openapi3filter.RequestValidationInput{
			Request:    c.Request,
			PathParams: make(map[string]string, len(c.Params)),
			Route:      &routers.Route{Spec: spec, PathItem: pathItem, Operation: pathItem.GetOperation(c.Request.Method)},
			Options:    options,
		}
		for _, parameter := range c.Params {
			input.PathParams[parameter.Key] = parameter.Value
		}
		if err := openapi3filter.ValidateRequest(c.Request.Context(), input); err != nil {
			h.writeError(c, describeValidationError(err))
		}
	}, nil
}

// describeValidationError names the field and the rule, without the validator's dump of schema and value.
func describeValidationError(err error) error {
	requestErr, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return err
	}
	code, subject, reason := domain.CodeInvalidRequest, "body", requestErr.Reason
	if requestErr.Parameter != nil {
		subject = requestErr.Parameter.Name
	}
	if subject == "X-Device-Key" {
		code = domain.CodeInvalidDeviceKey
	}
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		subject = strings.Join(append([]string{subject}, schemaErr.JSONPointer()...), ".")
		reason = schemaErr.Reason
		if schemaErr.SchemaField == "format" {
			reason = "value is not a valid " + schemaErr.Schema.Format
		}
	} else if requestErr.Err != nil {
		reason = requestErr.Err.Error()
	}
	return domain.Errorf(code, "%s: %s", subject, reason)
}
