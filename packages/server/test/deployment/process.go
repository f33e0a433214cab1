package deployment

import (
	"net"
	"os"
	"os/exec"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const startTimeout = 5 * time.Minute

// RunProcess runs a process to its end and requires that it succeeds.
func RunProcess(t testing.TB, process *exec.Cmd) {
	output, err := process.CombinedOutput()
	require.NoError(t, err, "%s: %s", process, output)
}

// StartProcess starts a process that is killed after the test.
func StartProcess(t testing.TB, process *exec.Cmd) {
	process.Stderr = os.Stderr
	require.NoError(t, process.Start())
	t.Cleanup(func() { KillProcess(process) })
}

// KillProcess does nothing to a process that has ended.
func KillProcess(process *exec.Cmd) {
	_ = process.Process.Kill()
	_ = process.Wait()
}

// FindFreePort returns a loopback port that nothing listens on.
func FindFreePort(t testing.TB) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

// WaitForPort returns when a loopback port accepts connections.
func WaitForPort(t testing.TB, port string) {
	require.Eventually(t, func() bool {
		connection, err := net.Dial("tcp", "127.0.0.1:"+port)
		return err == nil && connection.Close() == nil
	}, startTimeout, 10*time.Millisecond, "nothing listens on port %s", port)
}
