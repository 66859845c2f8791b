package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/incident"
)

// ListFilterOptions implements GET /incident-filter-options.
func (h *IncidentHandler) ListFilterOptions(ctx context.Context, request api.ListFilterOptionsRequestObject) (api.ListFilterOptionsResponseObject, error) {
	params := request.Params
	query := incident.OptionQuery{
		Kind:      incident.OptionKind(params.Kind),
		Text:      getValueOrZero(params.Text),
		SourceIDs: getValueOrZero(params.SourceIds),
		Keys:      getValueOrZero(params.Keys),
	}
	page, err := h.Incidents.ListOptions(ctx, account.GetPrincipal(ctx), query, toIncidentPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	items := convertEach(page.Items, func(option incident.Option) api.FilterOption {
		return api.FilterOption{Key: option.Key, Name: option.Name, Detail: option.Detail}
	})
	return api.ListFilterOptions200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func toIncidentFilter(filter api.IncidentFilter) incident.Filter {
	toObjectKey := func(key string) incident.ObjectKey { return incident.ObjectKey(key) }
	return incident.Filter{
		Status:            incident.Status(getValueOrZero(filter.Status)),
		Acknowledged:      filter.Acknowledged,
		Severities:        getValueOrZero(filter.Severities),
		SourceIDs:         getValueOrZero(filter.SourceIds),
		HostGroups:        getValueOrZero(filter.HostGroups),
		Hosts:             convertEach(getValueOrZero(filter.Hosts), toObjectKey),
		Triggers:          convertEach(getValueOrZero(filter.Triggers), toObjectKey),
		Text:              getValueOrZero(filter.Text),
		Tags:              getValueOrZero(filter.Tags),
		PeriodSeconds:     getValueOrZero(filter.PeriodSeconds),
		From:              filter.From,
		To:                filter.To,
		IncludeSuppressed: getValueOrZero(filter.IncludeSuppressed),
	}
}

func toAPIIncidentFilter(filter incident.Filter) api.IncidentFilter {
	toString := func(key incident.ObjectKey) string { return string(key) }
	return api.IncidentFilter{
		Status:            omitZero(api.IncidentFilterStatus(filter.Status)),
		Acknowledged:      filter.Acknowledged,
		Severities:        omitEmpty(filter.Severities),
		SourceIds:         omitEmpty(filter.SourceIDs),
		HostGroups:        omitEmpty(filter.HostGroups),
		Hosts:             omitEmpty(convertEach(filter.Hosts, toString)),
		Triggers:          omitEmpty(convertEach(filter.Triggers, toString)),
		Text:              omitZero(filter.Text),
		Tags:              omitZero(filter.Tags),
		PeriodSeconds:     omitZero(filter.PeriodSeconds),
		From:              filter.From,
		To:                filter.To,
		IncludeSuppressed: omitZero(filter.IncludeSuppressed),
	}
}

func getListFilter(params api.ListIncidentsParams) api.IncidentFilter {
	return api.IncidentFilter{
		Status:            params.Status,
		Acknowledged:      params.Acknowledged,
		Severities:        params.Severities,
		SourceIds:         params.SourceIds,
		HostGroups:        params.HostGroups,
		Hosts:             params.Hosts,
		Triggers:          params.Triggers,
		Text:              params.Text,
		Tags:              params.Tags,
		PeriodSeconds:     params.PeriodSeconds,
		From:              params.From,
		To:                params.To,
		IncludeSuppressed: params.IncludeSuppressed,
	}
}
