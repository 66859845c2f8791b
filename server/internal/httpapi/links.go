package httpapi

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"net/url"

	"nocturn/server/api"
)

const appURLPrefix = "nocturn://"

//go:embed link_page.html
var linkPageHTML string

var linkPageTemplate = template.Must(template.New("link page").Parse(linkPageHTML))

func (h *AccountHandler) GetInvitationPage(_ context.Context, request api.GetInvitationPageRequestObject) (api.GetInvitationPageResponseObject, error) {
	page, err := renderLinkPage("You're invited to Nocturn", "invitation/"+request.Token+h.encodeServerQuery())
	return api.GetInvitationPage200TextHTMLResponse{LinkPageTextHTMLResponse: page}, err
}

func (h *AccountHandler) GetPasswordResetPage(_ context.Context, request api.GetPasswordResetPageRequestObject) (api.GetPasswordResetPageResponseObject, error) {
	page, err := renderLinkPage("Choose a new password", "password-reset/"+request.Token+h.encodeServerQuery())
	return api.GetPasswordResetPage200TextHTMLResponse{LinkPageTextHTMLResponse: page}, err
}

func (h *AccountHandler) GetIncidentPage(_ context.Context, request api.GetIncidentPageRequestObject) (api.GetIncidentPageResponseObject, error) {
	page, err := renderLinkPage("An incident was shared with you", "incidents/"+request.ID.String())
	return api.GetIncidentPage200TextHTMLResponse{LinkPageTextHTMLResponse: page}, err
}

func (h *AccountHandler) GetHostPage(_ context.Context, request api.GetHostPageRequestObject) (api.GetHostPageResponseObject, error) {
	page, err := renderLinkPage("A host was shared with you", fmt.Sprintf("servers/%s/hosts/%s", request.ID, request.HostID))
	return api.GetHostPage200TextHTMLResponse{LinkPageTextHTMLResponse: page}, err
}

func (h *AccountHandler) GetChartPage(_ context.Context, request api.GetChartPageRequestObject) (api.GetChartPageResponseObject, error) {
	query := encodeQuery(map[string]*string{"from": request.Params.From, "to": request.Params.To})
	page, err := renderLinkPage("A chart was shared with you", fmt.Sprintf("servers/%s/items/%s%s", request.ID, request.ItemID, query))
	return api.GetChartPage200TextHTMLResponse{LinkPageTextHTMLResponse: page}, err
}

func (h *AccountHandler) encodeServerQuery() string {
	return encodeQuery(map[string]*string{"server": &h.Auth.PublicURL})
}

// renderLinkPage reads no data, so a link preview or a mail scanner learns nothing and uses no token up.
// appPath must be URL-encoded; the contract's patterns guarantee that for path parameters.
func renderLinkPage(title, appPath string) (api.LinkPageTextHTMLResponse, error) {
	var page bytes.Buffer
	err := linkPageTemplate.Execute(&page, map[string]any{"Title": title, "AppURL": template.URL(appURLPrefix + appPath)})
	return api.LinkPageTextHTMLResponse{Body: &page}, err
}

// encodeQuery returns "?name=value&..." for the parameters that are present, or "" for none.
func encodeQuery(parameters map[string]*string) string {
	query := url.Values{}
	for name, value := range parameters {
		if value != nil {
			query.Set(name, *value)
		}
	}
	return (&url.URL{RawQuery: query.Encode()}).String()
}
