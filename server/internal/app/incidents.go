package app

func (a *App) wireIncidents() error {
	return nil
}
