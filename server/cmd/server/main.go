// Command server is the Frischweg API server. docs/deployment.md lists its settings.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"frischweg.de/server/internal/app"
	"frischweg.de/server/internal/config"
)

const usage = `Usage: server <command>

Commands:
  serve            Apply pending migrations, then serve the API and run the periodic jobs
  migrate          Apply pending migrations
  invite-operator  Print a single-use code that makes its user an operator

Settings are environment variables. migrate and invite-operator need only DATABASE_URL.
`

var commands = map[string]func(ctx context.Context, environment map[string]string) error{
	"serve":           serveAPI,
	"migrate":         runMigrations,
	"invite-operator": inviteOperator,
}

func main() {
	if len(os.Args) != 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx, env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runMigrations(ctx context.Context, environment map[string]string) error {
	cfg, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	return app.Migrate(ctx, cfg)
}

func inviteOperator(ctx context.Context, environment map[string]string) error {
	cfg, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	return app.InviteOperator(ctx, cfg, os.Stdout)
}
