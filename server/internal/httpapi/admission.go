package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

// admitRequest applies the body limit, then authorization, then validation, which buffers the body.
func admitRequest(c *gin.Context, declared operation, handler *Handler) error {
	if c.Request.ContentLength > declared.maxBodyBytes {
		return apierror.ErrTooLarge
	}
	if c.Request.Body != http.NoBody {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, declared.maxBodyBytes)
	}
	if !declared.isPublic {
		if err := authorizeRequest(c, declared, handler); err != nil {
			return err
		}
	}
	return validateRequest(c, declared)
}

func authorizeRequest(c *gin.Context, declared operation, handler *Handler) error {
	accessToken := getBearerToken(c)
	if accessToken == "" {
		return apierror.ErrUnauthorized
	}
	ctx := c.Request.Context()
	principal, err := handler.Auth.Authenticate(ctx, accessToken)
	if err != nil {
		return err
	}
	c.Request = c.Request.WithContext(account.WithPrincipal(ctx, principal))

	if principal.IsWatch && !declared.admitsWatch {
		return fmt.Errorf("watch session %s: %w", principal.SessionID, apierror.ErrForbidden)
	}
	if declared.permission != "" {
		return principal.Require(declared.permission)
	}
	return nil
}

func validateRequest(c *gin.Context, declared operation) error {
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      declared.route,
		// KeepValidatedValue makes the handler decode the validated value, so that a key in another
		// letter case cannot bypass its schema.
		Options: &openapi3filter.Options{ExcludeRequestBody: declared.hasRawBody, KeepValidatedValue: true},
	})
	if err != nil {
		return describeValidationError(err)
	}
	return nil
}

// describeValidationError names the rejected field. It omits the value, which can be a password.
func describeValidationError(err error) error {
	requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge || !isRequestError {
		return err
	}
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)

	switch parameter := requestError.Parameter; {
	case parameter != nil && parameter.In == openapi3.ParameterInPath:
		return apierror.ErrNotFound
	case parameter != nil && isSchemaError:
		return apierror.NewInvalid(parameter.Name, parameter.Name+": "+schemaError.Reason)
	case parameter != nil:
		return apierror.NewInvalid(parameter.Name, parameter.Name+": the value is missing or has the wrong format")
	case isSchemaError:
		field := strings.Join(schemaError.JSONPointer(), ".")
		return apierror.NewInvalid(field, strings.TrimPrefix(field+": "+schemaError.Reason, ": "))
	default:
		return errMalformedRequest
	}
}
