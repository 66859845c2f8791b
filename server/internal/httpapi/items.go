package httpapi

import (
	"cmp"
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/explore"
	"nocturn/server/internal/zabbix"
)

var (
	apiValueTypes = map[zabbix.ValueType]api.ItemValueType{
		zabbix.ValueTypeFloat:     api.ItemValueTypeFloat,
		zabbix.ValueTypeCharacter: api.ItemValueTypeCharacter,
		zabbix.ValueTypeLog:       api.ItemValueTypeLog,
		zabbix.ValueTypeUnsigned:  api.ItemValueTypeUnsigned,
		zabbix.ValueTypeText:      api.ItemValueTypeText,
	}
	// apiMappingTypes is keyed by Zabbix's mapping type.
	apiMappingTypes = map[int]api.ValueMappingType{
		0: api.ValueMappingTypeEqual,
		1: api.ValueMappingTypeAtLeast,
		2: api.ValueMappingTypeAtMost,
		3: api.ValueMappingTypeRange,
		4: api.ValueMappingTypePattern,
		5: api.ValueMappingTypeDefault,
	}
)

// SearchItems serves GET /servers/{id}/items.
func (h *ExploreHandler) SearchItems(ctx context.Context, request api.SearchItemsRequestObject) (api.SearchItemsResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	page, err := server.SearchItems(ctx, toExploreQuery("", api.SearchHostsParams(request.Params)))
	if err != nil {
		return nil, err
	}
	return api.SearchItems200JSONResponse(toAPIItemPage(page)), nil
}

// ListHostItems serves GET /servers/{id}/hosts/{hostId}/items.
func (h *ExploreHandler) ListHostItems(ctx context.Context, request api.ListHostItemsRequestObject) (api.ListHostItemsResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	page, err := server.SearchItems(ctx, toExploreQuery(request.HostID, api.SearchHostsParams(request.Params)))
	if err != nil {
		return nil, err
	}
	return api.ListHostItems200JSONResponse(toAPIItemPage(page)), nil
}

// GetItem serves GET /servers/{id}/items/{itemId}.
func (h *ExploreHandler) GetItem(ctx context.Context, request api.GetItemRequestObject) (api.GetItemResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	item, err := server.GetItem(ctx, request.ItemID)
	if err != nil {
		return nil, err
	}
	return api.GetItem200JSONResponse(toAPIItem(item)), nil
}

func toAPIItemPage(page explore.Page[zabbix.ItemDetail]) api.ItemPage {
	return api.ItemPage{
		Items:       convertEach(page.Items, toAPIItem),
		NextCursor:  page.NextCursor,
		TotalCount:  page.TotalCount,
		IsTruncated: page.IsTruncated,
	}
}

func toAPIItem(item zabbix.ItemDetail) api.Item {
	response := api.Item{
		ID:            item.ID,
		Name:          item.GetName(),
		Key:           item.Key,
		Units:         item.Units,
		ValueType:     cmp.Or(apiValueTypes[item.ValueType], api.ItemValueTypeOther),
		LastValueAt:   toOptionalTime(item.LastClock),
		HasProblem:    item.HasProblem(),
		ValueMappings: toAPIValueMappings(item.ValueMap),
	}
	if response.LastValueAt != nil {
		response.LastValue = &item.LastValue
	}
	if item.IsUnsupported() {
		response.Error = &item.Error
	}
	if len(item.Hosts) > 0 {
		response.HostID, response.HostName = item.Hosts[0].ID, item.Hosts[0].Name
	}
	return response
}

// toAPIValueMappings omits the mapping types of later Zabbix versions.
func toAPIValueMappings(valueMap zabbix.ValueMap) []api.ValueMapping {
	mappings := []api.ValueMapping{}
	for _, mapping := range valueMap {
		if mappingType, isKnown := apiMappingTypes[mapping.Type]; isKnown {
			mappings = append(mappings, api.ValueMapping{Type: mappingType, Value: mapping.Value, Label: mapping.Label})
		}
	}
	return mappings
}
