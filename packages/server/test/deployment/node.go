package deployment

import (
	"io"
	"net/http"
	"os/exec"
	"regexp"
	"strconv"

	"github.com/stretchr/testify/require"
)

// Node is one `covey serve` process. It keeps its ports across restarts.
type Node struct {
	deployment        *Deployment
	port, metricsPort string
	process           *exec.Cmd
}

// Start returns when the node listens, which it does after loading its state.
func (n *Node) Start() {
	n.process = n.deployment.createCommand("serve")
	n.process.Env = append(n.process.Env, "PORT="+n.port, "METRICS_PORT="+n.metricsPort)
	StartProcess(n.deployment.t, n.process)
	WaitForPort(n.deployment.t, n.port)
}

// Kill sends the node SIGKILL and waits for its end.
func (n *Node) Kill() { KillProcess(n.process) }

// GetURL returns the address of the node's API.
func (n *Node) GetURL() string { return "http://127.0.0.1:" + n.port }

func (n *Node) getMetricsURL() string { return "http://127.0.0.1:" + n.metricsPort }

// ReadMetrics returns the node's Prometheus samples that have no labels.
func (n *Node) ReadMetrics() map[string]float64 {
	t := n.deployment.t
	response, err := http.Get(n.getMetricsURL() + "/metrics")
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	samples := map[string]float64{}
	for _, match := range regexp.MustCompile(`(?m)^(\w+) (\S+)$`).FindAllStringSubmatch(string(body), -1) {
		samples[match[1]], err = strconv.ParseFloat(match[2], 64)
		require.NoError(t, err)
	}
	return samples
}
