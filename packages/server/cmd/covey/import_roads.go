package main

import "github.com/urfave/cli/v3"

func newImportRoadsCommand() *cli.Command {
	return &cli.Command{Name: "import-roads"}
}
