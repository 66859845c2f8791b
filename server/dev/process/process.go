// Package process builds, starts and stops the programs that tests and benchmarks run.
package process

import (
	"context"
	"fmt"
	"os/exec"
	"syscall"
	"time"

	"nocturn/server/dev/wait"
)

const startTimeout = 2 * time.Minute

// Process is a started program. Kill and Terminate accept a nil or an ended Process.
type Process struct {
	command *exec.Cmd
	exited  chan struct{}
}

// Start starts command without waiting for it.
func Start(command *exec.Cmd) (*Process, error) {
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start %s: %w", command.Path, err)
	}
	started := &Process{command: command, exited: make(chan struct{})}
	go func() {
		// command.ProcessState keeps the exit status.
		_ = command.Wait()
		close(started.exited)
	}()
	return started, nil
}

// StartServer starts command and waits until isReady. After an error, the process has ended.
func StartServer(ctx context.Context, command *exec.Cmd, isReady func() bool) (*Process, error) {
	started, err := Start(command)
	if err != nil {
		return nil, err
	}
	err = wait.Until(ctx, startTimeout, command.Path+" is ready", func() (bool, error) {
		if started.hasExited() {
			return false, fmt.Errorf("the process ended: %s", command.ProcessState)
		}
		return isReady(), nil
	})
	if err != nil {
		started.Kill()
		return nil, err
	}
	return started, nil
}

// ID returns the process id.
func (p *Process) ID() int {
	return p.command.Process.Pid
}

// Kill sends SIGKILL and waits for the exit. A process that was started with Setpgid ends with its group.
func (p *Process) Kill() {
	p.stop(syscall.SIGKILL)
}

// Terminate is Kill with SIGTERM.
func (p *Process) Terminate() {
	p.stop(syscall.SIGTERM)
}

func (p *Process) stop(signal syscall.Signal) {
	if p == nil || p.hasExited() {
		return
	}
	targetID := p.ID()
	if attributes := p.command.SysProcAttr; attributes != nil && attributes.Setpgid {
		targetID = -targetID
	}
	// This fails only when the process has just ended.
	_ = syscall.Kill(targetID, signal)
	<-p.exited
}

func (p *Process) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
}
