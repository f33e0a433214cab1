package restarts_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"covey.app/server/test/deployment"
)

// postgresServer is a private PostgreSQL cluster in a temporary directory.
type postgresServer struct {
	b                             *testing.B
	binDirectory, directory, port string
}

func startPostgres(b *testing.B) *postgresServer {
	binDirectory, err := exec.Command("pg_config", "--bindir").Output()
	require.NoError(b, err, "the restarts suite finds initdb and pg_ctl with pg_config")
	// The parent of b.TempDir is closed to the user postgres.
	directory, err := os.MkdirTemp("", "covey-postgres-")
	require.NoError(b, err)
	b.Cleanup(func() { require.NoError(b, os.RemoveAll(directory)) })
	if isRoot() {
		deployment.RunProcess(b, exec.Command("chown", "postgres", directory))
	}
	server := &postgresServer{b, strings.TrimSpace(string(binDirectory)), directory, deployment.FindFreePort(b)}
	server.runProgram("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync")
	server.start()
	b.Cleanup(func() { server.stop("immediate") })
	return server
}

func (s *postgresServer) getURL() string {
	return "postgres://postgres@127.0.0.1:" + s.port + "/postgres"
}

func (s *postgresServer) start() {
	s.runProgram("pg_ctl", "start", "--log=server.log", "--options=-h 127.0.0.1 -p "+s.port+" -k ''")
}

// stop takes a shutdown mode of pg_ctl. After "immediate", the next start is a crash recovery.
func (s *postgresServer) stop(mode string) { s.runProgram("pg_ctl", "stop", "--mode="+mode) }

func (s *postgresServer) runProgram(name string, arguments ...string) {
	commandLine := append([]string{filepath.Join(s.binDirectory, name), "--pgdata=data"}, arguments...)
	if isRoot() {
		commandLine = append([]string{"runuser", "-u", "postgres", "--"}, commandLine...)
	}
	command := exec.Command(commandLine[0], commandLine[1:]...)
	command.Dir = s.directory
	deployment.RunProcess(s.b, command)
}

// isRoot reports whether PostgreSQL refuses to run as the current user.
func isRoot() bool { return os.Geteuid() == 0 }

// redisServer is a private Redis server that keeps nothing on disk.
type redisServer struct {
	b       *testing.B
	port    string
	process *exec.Cmd
}

func startRedis(b *testing.B) *redisServer {
	server := &redisServer{b: b, port: deployment.FindFreePort(b)}
	server.start()
	return server
}

func (s *redisServer) getURL() string { return "redis://127.0.0.1:" + s.port }

func (s *redisServer) start() {
	s.process = exec.Command("redis-server", "--bind", "127.0.0.1", "--port", s.port, "--save", "")
	deployment.StartProcess(s.b, s.process)
	deployment.WaitForPort(s.b, s.port)
}

func (s *redisServer) kill() { deployment.KillProcess(s.process) }
