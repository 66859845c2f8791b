package app

func (a *App) wireExplore() error {
	return nil
}
