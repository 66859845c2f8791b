package main

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/dev/demomedia"
	"nocturn/server/internal/account"
	"nocturn/server/internal/zabbix"
)

const handoverNotes = `Handover, week 2

- backup-01: the nightly backup is slow; a disk may be failing.
- db-prod-04: the volume extension is approved.
- web-prod-01: the TLS certificate renewal is scheduled.
`

func (e *environment) seedChat(ctx context.Context) error {
	script := e.newChatScript(ctx)
	e.seedDiskWarRoom(script)
	e.seedOtherWarRooms(script)
	e.seedOnCallGroup(script)
	e.seedDirectConversations(script)
	return script.getError()
}

func (e *environment) seedDiskWarRoom(script *chatScript) {
	photo, err := demomedia.DrawRackPhoto()
	script.recordError(err)

	target := script.findIncident("db-prod-01", "/pgdata")
	script.openWarRoom(11*time.Minute, target, "db-prod-01 disk space", e.lead, e.admin, e.operator, e.jonas, e.aiko, e.samir)
	script.sendText(10*time.Minute, e.lead, "WAL archiving is stuck. Runbook: https://wiki.halden.example/postgres/disk-full")
	script.sendFile(5*time.Minute, e.operator, "Photo.png", photo, api.MessageSendCommand{
		Kind: api.MessageKindPhoto, Body: "@Maya backup-01 has a dead disk.", Mentions: []uuid.UUID{e.admin.UserID},
		Media: &api.MediaDetails{Width: new(demomedia.PhotoWidth), Height: new(demomedia.PhotoHeight)},
	})
	script.sendVoiceNote(4*time.Minute, e.jonas, 24*time.Second)
	script.sendText(3*time.Minute, e.admin, "Replica is ready. I can promote it.")
	script.sendMessage(2*time.Minute, e.lead, api.MessageSendCommand{
		Kind: api.MessageKindText, Body: "@team failing over to db-prod-02 in 10 minutes. Confirm you’re ready.", TeamCall: true,
	})
	script.sendReceipts(time.Minute, api.ReceiptStateAcknowledged, e.jonas, e.aiko)
	script.sendReceipts(time.Minute, api.ReceiptStateRead, e.samir)
}

func (e *environment) seedOtherWarRooms(script *chatScript) {
	linkDown := script.findIncident("edge-rtr-02", "Link down")
	script.openWarRoom(29*time.Minute, linkDown, "edge-rtr-02 link flap", e.jonas, e.admin, e.lead, e.operator, e.samir)
	script.sendCard(28*time.Minute, e.jonas, "edge-rtr-02", api.CardRef{
		Type: api.CardTypeHost, SourceID: linkDown.SourceID, TargetID: getFirstOrZero(linkDown.HostIDs),
	})
	script.sendCard(28*time.Minute, e.jonas, linkDown.Name, api.CardRef{
		Type: api.CardTypeTrigger, SourceID: linkDown.SourceID, TargetID: linkDown.TriggerID,
	})
	bandwidth := script.findIncident("edge-rtr-01", "High bandwidth")
	script.sendCard(26*time.Minute, e.samir, bandwidth.Name, api.CardRef{
		Type: api.CardTypeIncident, SourceID: bandwidth.SourceID, TargetID: bandwidth.ID.String(),
	})
	script.sendText(24*time.Minute, e.admin, "Carrier ticket is open")
	script.sendReceipts(22*time.Minute, api.ReceiptStateRead, e.jonas, e.lead, e.operator, e.samir)

	crashLoop := script.findIncident("k8s-node-09", "restart too often")
	script.openWarRoom(650*time.Minute, crashLoop, "checkout-api crash loop", e.aiko, e.admin, e.lead, e.operator)
	script.sendText(630*time.Minute, e.aiko, "Rolled back to 4.18.2")
	script.sendReceipts(625*time.Minute, api.ReceiptStateRead, e.admin, e.lead, e.operator)
}

func (e *environment) seedOnCallGroup(script *chatScript) {
	script.startConversation(120*time.Hour, "Platform on-call", e.lead, e.admin, e.operator, e.aiko)
	script.sendText(27*time.Hour, e.lead, "Reminder: the change freeze starts on Thursday.")
	script.sendText(26*time.Hour, e.admin, "Noted. The kernel updates will be done before that.")
	script.sendFile(220*time.Minute, e.aiko, "handover-week-02.txt", []byte(handoverNotes), api.MessageSendCommand{Kind: api.MessageKindDocument})
	script.sendReceipts(210*time.Minute, api.ReceiptStateRead, e.admin, e.lead, e.operator)
}

func (e *environment) seedDirectConversations(script *chatScript) {
	script.startConversation(time.Hour, "", e.operator, e.admin)
	script.sendText(17*time.Minute, e.operator, "I’m at the data centre tonight if you need hands.")
	script.sendVoiceNote(16*time.Minute, e.operator, 18*time.Second)

	script.startConversation(26*time.Hour, "", e.admin, e.jonas)
	script.sendText(25*time.Hour, e.jonas, "Is k8s-node-07 always this busy at night?")
	script.sendCard(24*time.Hour, e.admin, "CPU utilization, k8s-node-07", api.CardRef{
		Type: api.CardTypeChart, SourceID: e.frankfurt.serverID, TargetID: e.findItemID(script, "k8s-node-07", "system.cpu.util"),
		From: new(script.startedAt.Add(-30 * time.Hour)), To: new(script.startedAt.Add(-24 * time.Hour)),
	})
	script.sendReceipts(24*time.Hour, api.ReceiptStateDelivered, e.jonas)

	script.startConversation(50*time.Hour, "", e.admin, e.aiko)
	script.sendText(49*time.Hour, e.admin, "Could you cover Sunday evening?")
	script.sendText(48*time.Hour, e.aiko, "Sure, I can take the next shift")
	script.sendReceipts(48*time.Hour, api.ReceiptStateRead, e.admin)
}

// findItemID returns the id of an item on a Frankfurt host that has an incident.
func (e *environment) findItemID(script *chatScript, hostName, key string) string {
	client, err := e.app.Services().Sources.GetClient(script.ctx, e.frankfurt.serverID)
	if err != nil {
		script.recordError(err)
		return ""
	}
	matches, err := client.SearchItems(script.ctx, zabbix.Search{
		Words: []string{key}, HostIDs: script.findIncident(hostName, "").HostIDs, Limit: 1,
	})
	script.recordError(err)
	return getFirstOrZero(matches).ID
}

func getFirstOrZero[T any](values []T) (first T) {
	if len(values) == 0 {
		return first
	}
	return values[0]
}

func (e *environment) addChatControls(routes gin.IRoutes) {
	routes.POST("/messages", e.sendMessages)
}

// sendMessages sends messages as a member who has no app open.
func (e *environment) sendMessages(c *gin.Context) {
	var request struct {
		SenderID uuid.UUID
		Messages []api.MessageSendCommand
	}
	if c.BindJSON(&request) != nil {
		return
	}
	ctx := c.Request.Context()
	sender, err := account.LoadPrincipal(ctx, e.app.DB(), request.SenderID)
	for index := 0; err == nil && index < len(request.Messages); index++ {
		_, err = e.app.Services().Chat.SendMessage(ctx, sender, request.Messages[index])
	}
	if err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	c.Status(http.StatusNoContent)
}
