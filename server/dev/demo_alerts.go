package main

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"nocturn/server/internal/account"
	"nocturn/server/internal/auth"
	"nocturn/server/internal/listener"
	"nocturn/server/internal/push"
)

type demoListener struct {
	owner    account.Principal
	settings listener.Settings
	// subscriptions override the default, which is on for the owner only.
	subscriptions []demoSubscription
}

type demoSubscription struct {
	user      account.Principal
	isEnabled bool
}

func (e *environment) listDemoListeners() []demoListener {
	private, company := account.Sharing{Scope: account.ScopePrivate}, account.Sharing{Scope: account.ScopeCompany}
	return []demoListener{
		{e.admin, listener.Settings{
			Name: "Production databases", Rule: listener.Rule{MinSeverity: 4, HostGroups: []string{"Databases"}},
			Urgency: push.UrgencyCritical, NotifyOnResolve: true, BundleStorms: true,
			Sharing:         account.Sharing{Scope: account.ScopeTeam, TeamID: &e.platformTeamID},
			Reminders:       &listener.Reminders{IntervalMinutes: 5, Count: 2},
			EscalationSteps: []listener.EscalationStep{{DelayMinutes: 10, UserID: &e.lead.UserID}},
		}, []demoSubscription{{e.operator, true}}},
		{e.admin, listener.Settings{
			Name: "Network edge", Rule: listener.Rule{MinSeverity: 3, HostGroups: []string{"Network edge"}},
			Urgency: push.UrgencyHigh, BundleStorms: true, Sharing: private,
		}, nil},
		{e.admin, listener.Settings{
			Name: "Staging", Rule: listener.Rule{MinSeverity: 2, Tags: "env: staging"}, Urgency: push.UrgencyNormal, Sharing: private,
		}, []demoSubscription{{e.admin, false}}},
		{e.lead, listener.Settings{
			Name: "Any disaster", Rule: listener.Rule{MinSeverity: 5}, Urgency: push.UrgencyCritical, Tone: "beacon",
			NotifyOnResolve: true, BundleStorms: true, Sharing: company,
		}, []demoSubscription{{e.admin, true}, {e.operator, true}, {e.jonas, true}, {e.aiko, true}}},
		{e.lead, listener.Settings{
			Name: "Certificates", Rule: listener.Rule{Tags: "scope: tls"}, Urgency: push.UrgencyLow, Sharing: company,
		}, nil},
	}
}

func (e *environment) seedAlerts(ctx context.Context) error {
	service := e.app.Services().Listeners
	for _, demo := range e.listDemoListeners() {
		entry, err := service.CreateListener(ctx, demo.owner, demo.settings)
		if err != nil {
			return err
		}
		for _, subscription := range demo.subscriptions {
			change := listener.SubscriptionChange{IsActive: &subscription.isEnabled}
			if _, err := service.UpdateSubscription(ctx, subscription.user, entry.ListenerID, change); err != nil {
				return err
			}
		}
	}
	return errors.Join(e.registerDemoPhone(ctx, e.jonas), e.registerDemoPhone(ctx, e.aiko))
}

func (e *environment) registerDemoPhone(ctx context.Context, member account.Principal) error {
	services := e.app.Services()
	tokens, err := services.Auth.CreateSession(e.app.DB().WithContext(ctx), member.UserID, auth.Device{Name: "Pixel 9", Platform: "android"})
	if err != nil {
		return err
	}
	return services.Notifications.RegisterDevice(ctx, push.Device{ID: tokens.SessionID, Platform: push.PlatformAndroid, Token: tokens.SessionID.String()})
}

// addPushFeed lets the browser preview, which has no push service, collect the pushes of its token.
func (e *environment) addPushFeed(routes gin.IRoutes) {
	routes.POST("/dev/push-feed/:token", func(c *gin.Context) {
		c.JSON(http.StatusOK, e.push.TakePayloads(c.Param("token")))
	})
}

func (e *environment) addAlertControls(routes gin.IRoutes) {
	routes.GET("/pushes", func(c *gin.Context) {
		user, err := account.FindUserByEmail(e.app.DB().WithContext(c), c.Query("email"))
		if err != nil {
			c.String(http.StatusNotFound, err.Error())
			return
		}
		c.JSON(http.StatusOK, append([]push.Payload{}, e.push.ListPayloads(user.ID)...))
	})
}
