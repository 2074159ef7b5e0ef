import { Platform } from 'react-native'

const monospaced = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'Menlo, Consolas, "DejaVu Sans Mono", monospace'
})

export const type = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '300' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 19 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  caps: { fontSize: 12, lineHeight: 16, fontWeight: '500', letterSpacing: 1.2, textTransform: 'uppercase' },
  mono: { fontSize: 14, lineHeight: 19, fontFamily: monospaced }
}
