package main

import (
	"strings"

	"github.com/spf13/cobra"

	"billwren/internal/account"
	"billwren/internal/app"
)

func newMembersCommand() *cobra.Command {
	command := &cobra.Command{Use: "members", Short: "Manage who can sign in to a business"}
	command.AddCommand(newAddMemberCommand(), newRemoveMemberCommand(), newListMembersCommand())
	return command
}

func newAddMemberCommand() *cobra.Command {
	var role string
	command := &cobra.Command{
		Use:   "add BUSINESS_ID EMAIL",
		Short: "Add a member, or change an existing member's role",
		Args:  cobra.ExactArgs(2),
		RunE: runWithBusiness(func(command *cobra.Command, application *app.App, business account.Business, arguments []string) error {
			if _, err := application.SetMember(command.Context(), business.ID, arguments[0], account.Role(strings.ToLower(role))); err != nil {
				return err
			}
			return printMembers(command, application, business)
		}),
	}
	command.Flags().StringVar(&role, "role", "", "owner, approver or viewer")
	markFlagsRequired(command, "role")
	return command
}

func newRemoveMemberCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "remove BUSINESS_ID EMAIL",
		Short: "Remove a member, who loses access at once",
		Args:  cobra.ExactArgs(2),
		RunE: runWithBusiness(func(command *cobra.Command, application *app.App, business account.Business, arguments []string) error {
			if err := application.RemoveMember(command.Context(), business.ID, arguments[0]); err != nil {
				return err
			}
			return printMembers(command, application, business)
		}),
	}
}

func newListMembersCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list BUSINESS_ID",
		Short: "List a business's members",
		Args:  cobra.ExactArgs(1),
		RunE: runWithBusiness(func(command *cobra.Command, application *app.App, business account.Business, _ []string) error {
			return printMembers(command, application, business)
		}),
	}
}

func printMembers(command *cobra.Command, application *app.App, business account.Business) error {
	members, err := account.ListMembers(application.DB.WithContext(command.Context()), business.ID)
	if err != nil {
		return err
	}
	rows := [][]string{{"EMAIL", "ROLE"}}
	for _, member := range members {
		rows = append(rows, []string{member.Email, string(member.Role)})
	}
	return printRows(command, rows)
}
