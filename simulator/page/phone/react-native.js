// react-native-web, plus what a phone's system does and a browser's does not: large text and a back button.
/* eslint-disable import/export -- a name exported here replaces the one from `export *` */
import * as Web from 'react-native-web'

export * from 'react-native-web'

const { fontScale, backListeners } = window.frameElement.phone

const withFontScale = Component =>
  function Scaled ({ allowFontScaling = true, maxFontSizeMultiplier, style, ...props }) {
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1
    const { fontSize, lineHeight } = Web.StyleSheet.flatten(style)
    return (
      <Component
        {...props}
        style={[style, fontSize && { fontSize: fontSize * scale }, lineHeight && { lineHeight: lineHeight * scale }]}
      />
    )
  }

export const Text = fontScale === 1 ? Web.Text : withFontScale(Web.Text)
export const TextInput = fontScale === 1 ? Web.TextInput : withFontScale(Web.TextInput)
export const useWindowDimensions = () => ({ ...Web.useWindowDimensions(), fontScale })

export const BackHandler = {
  addEventListener (event, listener) {
    backListeners.add(listener)
    return { remove: () => backListeners.delete(listener) }
  }
}
