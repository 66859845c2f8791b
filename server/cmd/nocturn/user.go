package main

import (
	"errors"
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/httpapi"
)

func newUserCommand() *cobra.Command {
	command := &cobra.Command{Use: "user", Short: "Restore a member's access"}
	command.AddCommand(
		newExistingUserCommand("reset-totp", "Turn a member's two-step sign-in off", runUserResetTOTP),
		newExistingUserCommand("reset-password", "Print a password reset link, for a server without SMTP_URL", runUserResetPassword),
	)
	return command
}

// newExistingUserCommand returns a command that acts on the active member that --email selects.
func newExistingUserCommand(use, short string, action func(*cobra.Command, httpapi.AccountHandler, account.User) error) *cobra.Command {
	var email string
	command := newAccountCommand(use, short, func(command *cobra.Command, services httpapi.AccountHandler) error {
		user, err := account.FindUserByEmail(services.Auth.DB.WithContext(command.Context()), email)
		if errors.Is(err, gorm.ErrRecordNotFound) || user.RemovedAt != nil {
			return fmt.Errorf("no member has the address %q", email)
		}
		if err != nil {
			return err
		}
		return action(command, services, user)
	})
	addRequiredFlag(command, &email, "email", "e-mail address of the member")
	return command
}

func runUserResetTOTP(command *cobra.Command, services httpapi.AccountHandler, user account.User) error {
	if err := services.Auth.ResetTOTP(command.Context(), account.Principal{CompanyID: user.CompanyID}, user); err != nil {
		return err
	}
	command.Printf("Two-step sign-in is off for %s.\n", user.Email)
	return nil
}

func runUserResetPassword(command *cobra.Command, services httpapi.AccountHandler, user account.User) error {
	if !user.Company.AllowedSignIn.AllowsPassword() {
		return fmt.Errorf("%s allows corporate sign-in only; run `nocturn company allow-passwords` first", user.Company.Name)
	}
	link, err := services.Auth.CreatePasswordResetLink(services.Auth.DB.WithContext(command.Context()), user.ID)
	if err != nil {
		return err
	}
	command.Printf("Open this link on the member's phone. It works once, for 30 minutes:\n%s\n", link)
	return nil
}
