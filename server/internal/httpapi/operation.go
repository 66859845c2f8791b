package httpapi

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"nocturn/server/api"
	"nocturn/server/internal/account"
)

const defaultMaxBodyBytes = 1 << 20

// operation holds what the contract declares about one route.
type operation struct {
	route *routers.Route
	// isPublic is `security: []`: the handler checks any credential itself.
	isPublic bool
	// permission is x-permission, or empty when every member may call the operation.
	permission account.PermissionKey
	// admitsWatch is x-watch.
	admitsWatch bool
	// hasRawBody is x-raw-body: the handler streams or parses the body itself.
	hasRawBody bool
	// maxBodyBytes is x-max-body-bytes.
	maxBodyBytes int64
}

// indexOperations returns the contract's operations, keyed by method and Gin path ("GET /views/:id").
func indexOperations() (map[string]operation, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, declaration := range pathItem.Operations() {
			// The validator would buffer even an upload to check the security scheme, which admitRequest checks.
			unsecured := *declaration
			unsecured.Security = &openapi3.SecurityRequirements{}
			route := &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: &unsecured}
			operations[method+" "+toGinPath.Replace(path)] = newOperation(route, declaration)
		}
	}
	return operations, nil
}

func newOperation(route *routers.Route, declaration *openapi3.Operation) operation {
	permission, _ := declaration.Extensions["x-permission"].(string)
	maxBodyBytes, hasBodyLimit := declaration.Extensions["x-max-body-bytes"].(float64)
	if !hasBodyLimit {
		maxBodyBytes = defaultMaxBodyBytes
	}
	return operation{
		route:        route,
		isPublic:     declaration.Security != nil && len(*declaration.Security) == 0,
		permission:   account.PermissionKey(permission),
		admitsWatch:  declaration.Extensions["x-watch"] == true,
		hasRawBody:   declaration.Extensions["x-raw-body"] == true,
		maxBodyBytes: int64(maxBodyBytes),
	}
}
