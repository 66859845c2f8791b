package app

func (a *App) wireSources() error {
	return nil
}
