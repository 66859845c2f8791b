package main

import (
	"net/http"
	"net/http/httptest"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nocturn/server/internal/account"
	"nocturn/server/internal/mail"
)

func (e *environment) addAccountControls(routes gin.IRoutes) {
	routes.POST("/members", e.createMember)
	routes.POST("/companies", e.createCompany)
	routes.GET("/mail", e.listMail)
	routes.POST("/oidc/authorize", e.authorizeAtProvider)
}

// createMember adds a member to the demo company. Every property of the request is optional.
func (e *environment) createMember(c *gin.Context) {
	member := demoMember{DisplayName: "Noor Visser", Email: uuid.NewString(), Role: account.RoleOperator}
	if c.BindJSON(&member) != nil {
		return
	}
	principal, err := e.createDemoMember(c.Request.Context(), member)
	writeControlResult(c, err, gin.H{"id": principal.UserID, "email": principal.Email, "displayName": principal.DisplayName, "password": demoPassword})
}

// createCompany does what `nocturn company create` does.
func (e *environment) createCompany(c *gin.Context) {
	var request struct{ Name, AdminEmail string }
	if c.BindJSON(&request) != nil {
		return
	}
	company, link, err := e.app.Services().Membership.CreateCompany(c.Request.Context(), request.Name, request.AdminEmail)
	writeControlResult(c, err, gin.H{"id": company.ID, "link": link})
}

// listMail returns the mail sent to the address in the query parameter "to", newest first.
func (e *environment) listMail(c *gin.Context) {
	messages := append([]mail.Message{}, e.mail.ListMessages(c.Query("to"))...)
	slices.Reverse(messages)
	c.JSON(http.StatusOK, gin.H{"items": messages})
}

// authorizeAtProvider follows the redirects of a corporate sign-in up to nocturn://, which a web page cannot catch.
func (e *environment) authorizeAtProvider(c *gin.Context) {
	var request struct{ AuthorizationURL string }
	if c.BindJSON(&request) != nil {
		return
	}
	redirectURL, err := e.identityProvider.Authorize(request.AuthorizationURL)
	callback := httptest.NewRecorder()
	if err == nil {
		e.app.Router().ServeHTTP(callback, httptest.NewRequest(http.MethodGet, redirectURL.RequestURI(), nil))
	}
	writeControlResult(c, err, gin.H{"callbackUrl": callback.Header().Get("Location")})
}

func writeControlResult(c *gin.Context, err error, body gin.H) {
	if err != nil {
		c.String(http.StatusBadRequest, err.Error())
		return
	}
	c.JSON(http.StatusOK, body)
}
