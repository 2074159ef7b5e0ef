import { Banner } from '#views/components/banner'

/** Why a room could not be opened or joined. `onStep` gets the action of the next step that was chosen. */
export function Problem ({ problem: { message, detail, nextSteps }, onStep }) {
  return <Banner text={message} detail={detail} steps={nextSteps.map(({ label, action }) => ({ label, onPress: () => onStep(action) }))} />
}
