/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  displayName: 'Nocturn',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#8AB6FF' },
  images: { AppMark: '../../assets/icon.png' },
  frameworks: ['WatchConnectivity', 'Security'],
};
