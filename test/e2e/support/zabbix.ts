import type { TestServer } from './server';

interface SimulatorOptions {
  /** Links the simulator to the demo company and waits for the first poll. Without it, add the server in the app. */
  mode?: 'direct' | 'connector';
  /** The server's name in Nocturn; "Zabbix Frankfurt" by default. */
  name?: string;
}

interface SimulatorAddress {
  id: string;
  url: string;
  apiToken: string;
  serverId: string;
}

interface Trigger {
  host: string;
  name: string;
  severity?: number;
  tags?: Record<string, string>;
  forbidsManualClose?: boolean;
}

type Fault = '' | 'unreachable' | 'database_down' | 'token_rejected' | 'no_permissions' | 'server_stopped';

/** Controls a simulated Zabbix. A change returns after Nocturn has polled it. */
export class ZabbixSimulator {
  /** With demo data, the ids "frankfurt" (direct) and "oslo" (connector) exist. */
  constructor(
    private readonly server: TestServer,
    readonly id: string,
  ) {}

  /** Starts a simulator with one host and no problem. */
  static async start(server: TestServer, options: SimulatorOptions = {}): Promise<ZabbixSimulator & SimulatorAddress> {
    const address = await server.control<SimulatorAddress>('/zabbix', options);
    return Object.assign(new ZabbixSimulator(server, address.id), address);
  }

  async raise(trigger: Trigger): Promise<{ eventId: string; hostId: string; triggerId: string }> {
    return this.control('raise', trigger);
  }

  async resolve(eventId: string): Promise<void> {
    await this.control('resolve', { eventId });
  }

  /** Acknowledges in Zabbix, as "Zabbix Administrator". */
  async acknowledge(eventId: string, message: string): Promise<void> {
    await this.control('acknowledge', { eventId, message });
  }

  async getProblem(eventId: string): Promise<{ isAcknowledged: boolean; isResolved: boolean; messages: string[] }> {
    return this.control('problem', { eventId });
  }

  /** The empty fault restores normal operation. */
  async setFault(fault: Fault): Promise<void> {
    await this.control('fault', { fault });
  }

  async addUser(username: string): Promise<{ apiToken: string }> {
    return this.control('users', { username });
  }

  /** Runs the real connector. Without a token it reconnects with its earlier credential. */
  async startConnector(enrolmentToken?: string): Promise<void> {
    await this.control('connector/start', { enrolmentToken });
  }

  async stopConnector(): Promise<void> {
    await this.control('connector/stop', {});
  }

  private async control<Result>(action: string, body: object): Promise<Result> {
    return this.server.control<Result>(`/zabbix/${this.id}/${action}`, body);
  }
}
