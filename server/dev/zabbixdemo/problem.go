package zabbixdemo

import (
	"cmp"
	"context"
	"math/rand/v2"
	"slices"
	"time"

	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/zabbix"
)

const (
	day                = 24 * time.Hour
	backgroundInterval = 90 * time.Second
	// maxBackgroundProblemCount is the number of background problems that are open at once.
	maxBackgroundProblemCount = 2
)

var (
	priya = zabbixsim.User{Username: "p.nair", FirstName: "Priya", Surname: "Nair"}
	tomas = zabbixsim.User{Username: "t.reyes", FirstName: "Tomás", Surname: "Reyes"}
	jonas = zabbixsim.User{Username: "j.lindqvist", FirstName: "Jonas", Surname: "Lindqvist"}
	aiko  = zabbixsim.User{Username: "a.kimura", FirstName: "Aiko", Surname: "Kimura"}
)

// problem started age ago. It is still open when its duration is 0.
type problem struct {
	host, trigger string
	age, duration time.Duration
	// author acknowledged the problem with message, or only left the message.
	author        zabbixsim.User
	message       string
	isMessageOnly bool
	isSuppressed  bool
}

var frankfurtProblems = []problem{
	{host: "db-prod-01", trigger: triggerDataDisk, age: 14 * time.Minute, author: tomas, message: "WAL uploads to backup-01 stopped about an hour ago.", isMessageOnly: true},
	{host: "db-prod-02", trigger: triggerReplication, age: 9 * time.Minute},
	{host: "edge-rtr-02", trigger: triggerLinkDown, age: 31 * time.Minute},
	{host: "db-prod-01", trigger: triggerLoad, age: 11 * time.Minute},
	{host: "db-prod-01", trigger: triggerSlowQueries, age: 12 * time.Minute},
	{host: "k8s-node-07", trigger: triggerMemory, age: 48 * time.Minute},
	{host: "k8s-node-03", trigger: triggerMemory, age: 220 * time.Minute, author: aiko, message: "Draining the node after the batch window."},
	{host: "web-prod-03", trigger: triggerDropRate, age: 190 * time.Minute, author: priya, message: "Raising worker_connections in today’s deploy."},
	{host: "db-prod-02", trigger: triggerCPU, age: 75 * time.Minute, author: tomas, message: "Autovacuum on the orders table."},
	{host: "db-prod-04", trigger: triggerRootDisk, age: 19 * time.Hour, author: priya, message: "Volume extension is approved."},
	{host: "k8s-node-11", trigger: triggerPodCount, age: 5 * time.Hour, author: aiko},
	{host: "k8s-node-04", trigger: triggerRestart, age: 2 * time.Hour, author: aiko, message: "Kernel update."},
	{host: "edge-rtr-01", trigger: triggerBandwidth, age: 28 * time.Minute, author: jonas, message: "Expected while edge-rtr-02 is down."},
	{host: "edge-rtr-03", trigger: triggerConfiguration, age: 7 * time.Hour, author: jonas},
	{host: "web-prod-05", trigger: triggerResponseTime, age: 95 * time.Minute, author: priya},
	{host: "web-prod-01", trigger: triggerCertificate, age: 2 * day, author: aiko, message: "Renewal is scheduled."},
	{host: "backup-01", trigger: triggerBackup, age: 4 * time.Hour, author: tomas},
	{host: "db-stage-01", trigger: triggerLoad, age: 40 * time.Minute, isSuppressed: true},

	{host: "db-prod-01", trigger: triggerDataDisk, age: 6 * day, duration: 42 * time.Minute, author: priya, message: "The archive target was full. Freed space on backup-01 and restarted the archiver."},
	{host: "db-prod-01", trigger: triggerDataDisk, age: 23 * day, duration: 18 * time.Minute, author: tomas, message: "Dropped a stale replication slot."},
	{host: "db-prod-02", trigger: triggerReplication, age: 15 * time.Hour, duration: 12 * time.Minute, author: tomas},
	{host: "k8s-node-09", trigger: triggerPodRestarts, age: 11 * time.Hour, duration: 35 * time.Minute, author: aiko, message: "Rolled back to 4.18.2."},
	{host: "edge-rtr-02", trigger: triggerLinkDown, age: 44 * time.Minute, duration: 4 * time.Minute},
	{host: "edge-rtr-02", trigger: triggerLinkDown, age: 53 * time.Minute, duration: 3 * time.Minute},
}

var osloProblems = []problem{
	{host: "osl-wms-db-01", trigger: triggerConnections, age: 55 * time.Minute, author: jonas, message: "Scanner app leaks connections; the vendor knows."},
	{host: "osl-rtr-02", trigger: triggerTemperature, age: 6 * time.Hour, author: jonas, message: "A replacement fan is on its way."},
	{host: "osl-nas-01", trigger: triggerConfiguration, age: 9 * time.Hour, author: jonas},
}

// addProblems adds problems and pastCount resolved minor ones. They get the same event ids on every start,
// and later problems get new ids, so a development database stays consistent across restarts.
func (s *Site) addProblems(now time.Time, problems []problem, pastCount int) {
	s.minorTriggers = slices.DeleteFunc(s.minorTriggers, func(trigger zabbixsim.Trigger) bool {
		return slices.ContainsFunc(problems, func(listed problem) bool { return listed.host == trigger.Host && listed.trigger == trigger.Name })
	})
	random := rand.New(rand.NewPCG(1, 1))
	problems = slices.Clone(problems)
	for _, index := range random.Perm(len(s.minorTriggers))[:pastCount] {
		problems = append(problems, problem{
			host: s.minorTriggers[index].Host, trigger: s.minorTriggers[index].Name,
			age: time.Duration(45+random.IntN(23*60)) * time.Minute, duration: time.Duration(3+random.IntN(40)) * time.Minute,
		})
	}
	slices.SortStableFunc(problems, func(first, second problem) int { return cmp.Compare(second.age, first.age) })
	s.SkipEventIDs(48_219_000)
	for _, added := range problems {
		s.addProblem(now.Add(-added.age), added)
	}
	s.SkipEventIDs(now.Unix())
}

func (s *Site) addProblem(startedAt time.Time, added problem) {
	eventID := s.RaiseAt(zabbixsim.Trigger{Host: added.host, Name: added.trigger}, startedAt)
	s.SetSuppressed(eventID, added.isSuppressed)
	if added.author.Username != "" {
		update := zabbix.EventUpdate{EventIDs: []string{eventID}, Action: zabbix.ActionAcknowledge, Message: added.message}
		if added.isMessageOnly {
			update.Action = zabbix.ActionMessage
		}
		s.UpdateAt(s.AddUser(added.author), update, startedAt.Add(6*time.Minute))
	}
	if added.duration > 0 {
		s.ResolveAt(eventID, startedAt.Add(added.duration))
	}
}

// RunBackgroundProblems opens a minor problem every 90 seconds and resolves it a few minutes later, until ctx ends.
func (s *Site) RunBackgroundProblems(ctx context.Context) {
	var openEventIDs []string
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(backgroundInterval):
		}
		if len(openEventIDs) == maxBackgroundProblemCount {
			s.Resolve(openEventIDs[0])
			openEventIDs = openEventIDs[1:]
		}
		openEventIDs = append(openEventIDs, s.Raise(s.minorTriggers[rand.IntN(len(s.minorTriggers))]))
	}
}
