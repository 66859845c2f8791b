package app

func (a *App) wireAlerts() error {
	return nil
}
