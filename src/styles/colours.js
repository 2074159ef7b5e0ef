// The plain accent, good and bad colours are for shapes and large text. Their inks keep 4.5:1 for small text.

export const light = {
  isDark: false,
  ground: '#ffffff',
  panel: '#fbfbfb',
  head: '#f9f9f9',
  hairline: '#f0f0f0',
  groove: '#e2e2e2',
  outline: '#8f8f8f',
  text: '#323232',
  quiet: '#6b6b6b',
  accent: '#FF492F',
  onAccent: '#ffffff',
  accentInk: '#CF2C14',
  active: '#FFEFEC',
  good: '#00C781',
  goodInk: '#007A4F',
  bad: '#FF4040',
  badInk: '#C92323',
  selected: '#2d2e2f',
  onInk: '#ffffff',
  pressed: 'rgba(0, 0, 0, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.45)'
}

export const dark = {
  isDark: true,
  ground: '#1b1c1d',
  panel: '#222324',
  head: '#252627',
  hairline: '#343536',
  groove: '#414243',
  outline: '#7c7c7c',
  text: '#f0f0f0',
  quiet: '#a9a9a9',
  accent: '#FF492F',
  onAccent: '#ffffff',
  accentInk: '#FF8471',
  active: '#352321',
  good: '#00C781',
  goodInk: '#2FD99D',
  bad: '#FF4040',
  badInk: '#FF8585',
  selected: '#f0f0f0',
  onInk: '#1b1c1d',
  pressed: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.65)'
}
