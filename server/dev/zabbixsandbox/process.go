package zabbixsandbox

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"

	"nocturn/server/dev/process"
)

// The paths of Debian's packages.
const (
	serverPath         = "/usr/sbin/zabbix_server"
	schemaDirectory    = "/usr/share/zabbix-server-pgsql"
	frontendDirectory  = "/usr/share/zabbix"
	frontendConfigPath = "/etc/zabbix/zabbix.conf.php"
)

const (
	logFileName    = "zabbix.log"
	maxLogTailSize = 4000
)

// serverSettings start no poller or discoverer, and few processes, since each holds a database connection.
const serverSettings = `LogType=console
AllowRoot=1
AllowUnsupportedDBVersions=1
ListenIP=127.0.0.1
CacheSize=128M
CacheUpdateFrequency=1
StartAlerters=1
StartDBSyncers=2
StartTrappers=2
StartLLDProcessors=1
StartHistoryPollers=0
StartPollers=0
StartPollersUnreachable=0
StartPingers=0
StartDiscoverers=0
StartHTTPPollers=0
StartProxyPollers=0
StartODBCPollers=0
`

const frontendSettings = `<?php
$DB = ['TYPE' => 'POSTGRESQL', 'SERVER' => getenv('DB_HOST'), 'PORT' => getenv('DB_PORT'), 'DATABASE' => getenv('DB_NAME'),
	'USER' => getenv('DB_USER'), 'PASSWORD' => getenv('DB_PASSWORD'), 'DOUBLE_IEEE754' => true];
$ZBX_SERVER = '127.0.0.1';
$ZBX_SERVER_PORT = getenv('TRAPPER_PORT');
`

func checkPackages() error {
	_, serverErr := os.Stat(serverPath)
	_, frontendErr := os.Stat(frontendDirectory)
	_, phpErr := exec.LookPath("php")
	if err := errors.Join(serverErr, frontendErr, phpErr); err != nil {
		return fmt.Errorf("install Debian's zabbix-server-pgsql, zabbix-frontend-php, php-cli and php-pgsql: %w", err)
	}
	return nil
}

// StartServer starts the zabbix_server process. Start has already called it.
func (s *Sandbox) StartServer(ctx context.Context) (err error) {
	if s.trapperAddress, err = process.FindFreeAddress(); err != nil {
		return err
	}
	settings := serverSettings + fmt.Sprintf("PidFile=%[1]s/server.pid\nSocketDir=%[1]s\nTmpDir=%[1]s\nListenPort=%d\n", s.directory, s.trapperAddress.Port()) +
		fmt.Sprintf("DBHost=%s\nDBPort=%d\nDBName=%s\nDBUser=%s\n", s.database.Host, s.database.Port, s.databaseName, s.database.User)
	configPath := filepath.Join(s.directory, "server.conf")
	if err := os.WriteFile(configPath, []byte(settings), 0o600); err != nil {
		return err
	}
	command := exec.Command(serverPath, "--foreground", "--config", configPath)
	command.Env = []string{"PGPASSWORD=" + s.database.Password}
	s.server, err = s.startProcess(ctx, command, s.trapperAddress)
	return err
}

// StopServer shuts zabbix_server down, which also frees its shared memory. The API keeps working.
func (s *Sandbox) StopServer() {
	s.server.Terminate()
}

// startFrontend serves a copy of the frontend, because the path of its configuration file is a constant.
func (s *Sandbox) startFrontend(ctx context.Context) error {
	root, configPath := filepath.Join(s.directory, "frontend"), filepath.Join(s.directory, "frontend.conf.php")
	if _, err := process.Run(exec.CommandContext(ctx, "cp", "-rL", frontendDirectory, root)); err != nil {
		return err
	}
	classPath := filepath.Join(root, "include/classes/core/CConfigFile.php")
	class, err := os.ReadFile(classPath)
	if err != nil {
		return err
	}
	address, err := process.FindFreeAddress()
	err = errors.Join(err,
		os.WriteFile(classPath, []byte(strings.ReplaceAll(string(class), frontendConfigPath, configPath)), 0o600),
		os.WriteFile(configPath, []byte(frontendSettings), 0o600))
	if err != nil {
		return err
	}
	s.URL = "http://" + address.String() + "/api_jsonrpc.php"
	command := exec.Command("php", "-q", "-S", address.String(), "-t", root,
		"-d", "memory_limit=128M", "-d", "post_max_size=16M", "-d", "max_execution_time=300", "-d", "date.timezone=UTC")
	command.Env = []string{
		"PHP_CLI_SERVER_WORKERS=8", "TRAPPER_PORT=" + strconv.Itoa(int(s.trapperAddress.Port())),
		"DB_HOST=" + s.database.Host, "DB_PORT=" + strconv.Itoa(int(s.database.Port)), "DB_NAME=" + s.databaseName,
		"DB_USER=" + s.database.User, "DB_PASSWORD=" + s.database.Password,
	}
	s.frontend, err = s.startProcess(ctx, command, address)
	return err
}

// startProcess starts command in its own process group, and waits until it listens on address.
func (s *Sandbox) startProcess(ctx context.Context, command *exec.Cmd, address netip.AddrPort) (*process.Process, error) {
	logFile, err := os.OpenFile(filepath.Join(s.directory, logFileName), os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return nil, err
	}
	defer logFile.Close()
	command.Stdout, command.Stderr, command.SysProcAttr = logFile, logFile, &syscall.SysProcAttr{Setpgid: true}
	return process.StartServer(ctx, command, func() bool { return process.IsListening("tcp", address.String()) })
}

func (s *Sandbox) readLog() string {
	// The log is absent when no process has started.
	log, _ := os.ReadFile(filepath.Join(s.directory, logFileName))
	return string(log[max(len(log)-maxLogTailSize, 0):])
}
