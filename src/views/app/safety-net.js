import { Component } from 'react'
import { Button } from '#views/components/button'
import { EmptyMessage } from '#views/components/empty-message'

/** An uncaught fault in a screen would close the app, and with it a running take. */
export class SafetyNet extends Component {
  state = { hasFailed: false }

  static getDerivedStateFromError () {
    return { hasFailed: true }
  }

  componentDidCatch (error) {
    this.props.onError(error)
  }

  render () {
    if (!this.state.hasFailed) return this.props.children
    return (
      <EmptyMessage
        icon='error-outline'
        title='This screen could not be shown'
        detail='Your takes are safe, and a recording goes on.'
      >
        <Button kind='main' label='Try again' onPress={() => this.setState({ hasFailed: false })} />
      </EmptyMessage>
    )
  }
}
