package testserver

type accountState struct{}
