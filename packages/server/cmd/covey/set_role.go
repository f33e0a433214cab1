package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/urfave/cli/v3"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/database"
)

func newSetRoleCommand() *cli.Command {
	return &cli.Command{
		Name:      "set-role",
		Usage:     "give an existing account the role driver, moderator or adOperator",
		ArgsUsage: "EMAIL ROLE",
		Action:    setRole,
	}
}

func setRole(ctx context.Context, command *cli.Command) error {
	if command.NArg() != 2 {
		return errors.New("usage: covey set-role EMAIL ROLE")
	}
	email, role := command.Args().Get(0), api.Role(command.Args().Get(1))
	if !role.Valid() {
		return fmt.Errorf("ROLE must be driver, moderator or adOperator, not %q", role)
	}
	db, _, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close(db)
	err = account.SetRole(ctx, db, email, role)
	if errors.Is(err, account.ErrUserNotFound) {
		return fmt.Errorf("no account has the e-mail address %q; sign up in the app first", email)
	}
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.Root().Writer, "%s now has the role %s.\n", email, role)
	return err
}
