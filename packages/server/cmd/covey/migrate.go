package main

import (
	"context"
	"fmt"

	"github.com/urfave/cli/v3"

	"covey.app/server/internal/database"
)

func newMigrateCommand() *cli.Command {
	return &cli.Command{
		Name:  "migrate",
		Usage: "apply pending database migrations",
		Action: func(ctx context.Context, command *cli.Command) error {
			db, _, err := openDatabase(ctx)
			if err != nil {
				return err
			}
			defer database.Close(db)
			if err := database.Migrate(ctx, db); err != nil {
				return err
			}
			_, err = fmt.Fprintln(command.Root().Writer, "The database schema is current.")
			return err
		},
	}
}
