import { Banner } from '#views/components/banner'
import { Button } from '#views/components/button'

/** Why a room could not be opened or joined. */
export const Problem = ({ problem: { message, detail } }) => <Banner text={message} detail={detail} />

/** Its next steps, for the page's foot, where no length of text can push them out of sight. `onStep` gets an action. */
export function NextSteps ({ problem: { nextSteps }, onStep, style }) {
  return nextSteps.map(({ label, action }, index) => (
    <Button
      key={label}
      kind={index === 0 ? 'main' : 'plain'}
      label={label}
      maxFontSizeMultiplier={1.4}
      onPress={() => onStep(action)}
      style={style}
    />
  ))
}
