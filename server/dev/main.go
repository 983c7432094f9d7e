// Command dev runs the server with fakes for every external system except PostgreSQL.
//
//	go run ./dev [-seed=false] [-scratch]
//	go run ./dev invite-operator
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"frischweg.de/server/dev/demodata"
	"frischweg.de/server/dev/devdatabase"
	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/internal/app"
	"frischweg.de/server/internal/config"
	"frischweg.de/server/internal/database"
)

func main() {
	if err := runCommand(); err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runCommand() error {
	shouldSeed := flag.Bool("seed", true, "insert the demo data, unless the database already has it")
	isScratch := flag.Bool("scratch", false, "use a new database beside DATABASE_URL and drop it on exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	defer stop()

	databaseURL := devdatabase.GetURL()
	switch {
	case flag.Arg(0) == "invite-operator":
		return inviteOperator(ctx, databaseURL)
	case flag.NArg() > 0:
		return fmt.Errorf("unknown command %q; expected invite-operator or no command", flag.Arg(0))
	case *isScratch:
		return serveScratchDatabase(ctx, databaseURL, *shouldSeed)
	default:
		return servePersistentDatabase(ctx, databaseURL, *shouldSeed)
	}
}

func inviteOperator(ctx context.Context, databaseURL string) error {
	if err := devdatabase.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	return app.InviteOperator(ctx, config.Database{URL: databaseURL, MaxConnections: 2}, os.Stdout)
}

func serveScratchDatabase(ctx context.Context, serverURL string, shouldSeed bool) error {
	scratch, err := devdatabase.CreateScratch(ctx, serverURL)
	if err != nil {
		return err
	}
	fmt.Println("Scratch database:", scratch.URL)
	return errors.Join(serveAPI(ctx, readSettings(scratch.URL), shouldSeed), scratch.Drop(ctx))
}

func servePersistentDatabase(ctx context.Context, databaseURL string, shouldSeed bool) error {
	if err := devdatabase.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	dataDirectory, err := createDataDirectory(databaseURL)
	if err != nil {
		return err
	}
	settings := readSettings(databaseURL)
	settings[devserver.DataDirectorySetting] = dataDirectory
	return serveAPI(ctx, settings, shouldSeed)
}

func serveAPI(ctx context.Context, settings map[string]string, shouldSeed bool) error {
	port := cmp.Or(os.Getenv("PORT"), "8080")
	listener, err := net.Listen("tcp", net.JoinHostPort("127.0.0.1", port))
	if err != nil {
		return fmt.Errorf("listen on PORT %s: %w", port, err)
	}
	defer listener.Close()

	publicURL := fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port)
	server, err := devserver.New(ctx, publicURL, settings)
	if err != nil {
		return err
	}
	defer server.Close()
	if err := applyClockSetting(server.Clock); err != nil {
		return err
	}
	slog.SetLogLoggerLevel(server.App.Config.LogLevel)

	if err := database.Migrate(ctx, server.App.DB); err != nil {
		return err
	}
	if err := server.UpdateIssuerOfTestLogins(ctx); err != nil {
		return err
	}
	if shouldSeed {
		if err := demodata.Insert(ctx, server); err != nil {
			return fmt.Errorf("insert demo data: %w", err)
		}
	}

	fmt.Printf("Server ready at %s\nApp preview at  http://localhost:%s\n", publicURL, getAppPort())
	return server.App.Serve(ctx, listener, server.Handler)
}
