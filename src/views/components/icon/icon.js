import { MaterialIcons } from '@react-native-vector-icons/material-icons/static'
import { useTheme } from '#styles'

/** A Material icon. It is decoration: the control around it carries the label. */
export function Icon ({ name, size = 24, tone = 'text' }) {
  const theme = useTheme()
  return <MaterialIcons name={name} size={size} color={theme[tone]} aria-hidden />
}
