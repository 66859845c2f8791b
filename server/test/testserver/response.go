package testserver

import (
	"encoding/json"
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/apierror"
)

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](t testing.TB, response *Response) T {
	t.Helper()
	response.RequireSuccess(t)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireSuccess requires a 2xx status.
func (r *Response) RequireSuccess(t testing.TB) {
	t.Helper()
	require.Equal(t, 2, r.StatusCode/100, "status %d: %s", r.StatusCode, r.Body)
}

// RequireProblem requires expectedStatus and returns the problem details.
func (r *Response) RequireProblem(t testing.TB, expectedStatus int) apierror.Error {
	t.Helper()
	require.Equal(t, expectedStatus, r.StatusCode, "body: %s", r.Body)
	var problem apierror.Error
	require.NoError(t, json.Unmarshal(r.Body, &problem))
	return problem
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if _, isUnknownRoute := errors.AsType[*routers.RouteError](err); isUnknownRoute && response.StatusCode == http.StatusNotFound {
		return nil
	}
	if err != nil {
		return err
	}
	isJSON := strings.Contains(response.Header.Get("Content-Type"), "json")
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
