package app

func (a *App) wireWebhooks() error {
	return nil
}
