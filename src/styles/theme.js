import { StyleSheet, useColorScheme } from 'react-native'
import { dark, light } from './colours.js'

/** The colours for the phone's light or dark setting. */
export const useTheme = () => useColorScheme() === 'dark' ? dark : light

/** Turns `theme => styles` into a hook. Each theme's sheet is made once. */
export function makeStyles (describe) {
  const sheets = new Map()
  return function useStyles () {
    const theme = useTheme()
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)))
    return sheets.get(theme)
  }
}
