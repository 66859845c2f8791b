package main

import (
	"fmt"
	"text/tabwriter"

	"github.com/spf13/cobra"

	"nocturn/server/internal/account"
	"nocturn/server/internal/httpapi"
)

func newCompanyCommand() *cobra.Command {
	command := &cobra.Command{Use: "company", Short: "Create, list, suspend and resume companies"}
	command.AddCommand(
		newCompanyCreateCommand(),
		newCompanyInviteCommand(),
		newAccountCommand("list", "List the companies", runCompanyList),
		newExistingCompanyCommand("suspend", "Sign a company's members out and refuse their sign-ins", runCompanySuspend),
		newExistingCompanyCommand("resume", "Let a suspended company sign in again", runCompanyResume),
		newExistingCompanyCommand("allow-passwords", "Allow passwords again when a corporate-only company's provider has failed", runCompanyAllowPasswords),
	)
	return command
}

func newCompanyCreateCommand() *cobra.Command {
	var name, adminEmail string
	command := newAccountCommand("create", "Create a company and print its first admin's invitation link",
		func(command *cobra.Command, services httpapi.AccountHandler) error {
			company, link, err := services.Membership.CreateCompany(command.Context(), name, adminEmail)
			if err == nil {
				command.Printf("Created %s (%s).\n", company.Name, company.ID)
				printInvitationLink(command, link)
			}
			return err
		})
	addRequiredFlag(command, &name, "name", "name of the company")
	addRequiredFlag(command, &adminEmail, "admin-email", "e-mail address of the first admin")
	return command
}

func newCompanyInviteCommand() *cobra.Command {
	var adminEmail string
	command := newExistingCompanyCommand("invite-admin", "Print a new admin invitation link, for example when the first has expired",
		func(command *cobra.Command, services httpapi.AccountHandler, company account.Company) error {
			link, err := services.Membership.InviteAdmin(services.Membership.DB.WithContext(command.Context()), company.ID, adminEmail)
			if err == nil {
				printInvitationLink(command, link)
			}
			return err
		})
	addRequiredFlag(command, &adminEmail, "admin-email", "e-mail address of the admin")
	return command
}

// newExistingCompanyCommand returns a command that acts on the company that --name selects.
func newExistingCompanyCommand(use, short string, action func(*cobra.Command, httpapi.AccountHandler, account.Company) error) *cobra.Command {
	var reference string
	command := newAccountCommand(use, short, func(command *cobra.Command, services httpapi.AccountHandler) error {
		company, err := services.Membership.FindCompany(command.Context(), reference)
		if err != nil {
			return err
		}
		return action(command, services, company)
	})
	addRequiredFlag(command, &reference, "name", "name or id of the company")
	return command
}

func runCompanyList(command *cobra.Command, services httpapi.AccountHandler) error {
	companies, err := services.Membership.ListCompanies(command.Context())
	if err != nil {
		return err
	}
	table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
	_, _ = fmt.Fprintln(table, "ID\tNAME\tDOMAIN\tSIGN-IN\tSUSPENDED")
	for _, company := range companies {
		_, _ = fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%t\n", company.ID, company.Name, company.EmailDomain, company.AllowedSignIn, company.SuspendedAt != nil)
	}
	return table.Flush()
}

func runCompanySuspend(command *cobra.Command, services httpapi.AccountHandler, company account.Company) error {
	if err := services.Membership.SuspendCompany(command.Context(), company.ID); err != nil {
		return err
	}
	command.Printf("Suspended %s. Its members are signed out.\n", company.Name)
	return nil
}

func runCompanyResume(command *cobra.Command, services httpapi.AccountHandler, company account.Company) error {
	if err := services.Membership.ResumeCompany(command.Context(), company.ID); err != nil {
		return err
	}
	command.Printf("Resumed %s. Its members can sign in again.\n", company.Name)
	return nil
}

func runCompanyAllowPasswords(command *cobra.Command, services httpapi.AccountHandler, company account.Company) error {
	if err := services.Membership.AllowPasswords(command.Context(), company.ID); err != nil {
		return err
	}
	command.Printf("Members of %s can sign in with a password.\n", company.Name)
	return nil
}

func printInvitationLink(command *cobra.Command, link string) {
	command.Printf("Open this link on the admin's phone. It works once, for 7 days:\n%s\n", link)
}
