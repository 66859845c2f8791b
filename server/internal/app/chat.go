package app

func (a *App) wireChat() error {
	return nil
}
