// Command covey runs and administers the Covey server.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"covey.app/server/internal/config"
	"covey.app/server/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().Run(ctx, os.Args); err != nil {
		fmt.Fprintln(os.Stderr, "covey:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cli.Command {
	return &cli.Command{
		Name:        "covey",
		Usage:       "run and administer the Covey server",
		Description: "Settings come from environment variables; see docs/configuration.md.",
		Commands: []*cli.Command{
			newServeCommand(),
			newMigrateCommand(),
			newImportRoadsCommand(),
			newSetRoleCommand(),
		},
	}
}

// openDatabase connects with the storage settings of the process environment. The caller closes db.
func openDatabase(ctx context.Context) (db *gorm.DB, storage config.Storage, err error) {
	if storage, err = config.LoadStorage(env.ToMap(os.Environ())); err != nil {
		return nil, storage, err
	}
	db, err = database.Open(ctx, storage.DatabaseURL, storage.DatabaseMaxConnections, clockwork.NewRealClock())
	return db, storage, err
}
