package auth

import (
	"fmt"
	"time"

	"nocturn/server/internal/account"
	"nocturn/server/internal/mail"
)

func buildMail(user account.User, subject, text string) mail.Message {
	return mail.Message{To: user.Email, Subject: subject, Body: fmt.Sprintf("Hello %s,\n\n%s\n", user.DisplayName, text)}
}

func buildNewDeviceMail(user account.User, device Device, at time.Time) mail.Message {
	return buildMail(user, "New sign-in to Nocturn", fmt.Sprintf(
		"Your account signed in on %q at %s.\n\n"+
			"If this wasn't you, open Profile > Security in Nocturn, revoke the device and tell your admin.",
		device.GetLabel(), at.UTC().Format("15:04 MST on 2 January 2006")))
}

func buildPasswordResetMail(user account.User, link string) mail.Message {
	return buildMail(user, "Reset your Nocturn password", fmt.Sprintf(
		"Open this link on your phone to choose a new password. It works once, for %.0f minutes.\n\n%s\n\n"+
			"If you didn't ask for this, ignore this message. Your password stays the same.",
		passwordResetLifetime.Minutes(), link))
}

func buildCorporateOnlyMail(user account.User) mail.Message {
	return buildMail(user, "Signing in to Nocturn",
		user.Company.Name+" signs in with a corporate account, so there is no Nocturn password to reset. "+
			"In the app, tap \"Use corporate account\".")
}

func buildPasswordChangedMail(user account.User) mail.Message {
	return buildMail(user, "Your Nocturn password was changed",
		"Your password was changed, and your other devices were signed out. They get no alerts until you sign in again.\n\n"+
			"If this wasn't you, tell your admin now.")
}

func buildTOTPDisabledMail(user account.User) mail.Message {
	return buildMail(user, "Two-step sign-in is off",
		"Two-step sign-in was turned off for your Nocturn account. You can turn it on again under Profile > Security.\n\n"+
			"If you didn't expect this, tell your admin now.")
}
