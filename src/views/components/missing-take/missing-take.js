import { EmptyMessage } from '#views/components/empty-message'
import { Page } from '#views/layouts/page'

export function MissingTake ({ onBack }) {
  return (
    <Page title='Take' onBack={onBack}>
      <EmptyMessage icon='music-off' title='This take is no longer on the phone' detail='Go back to choose another.' />
    </Page>
  )
}
