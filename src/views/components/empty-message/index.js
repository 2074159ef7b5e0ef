export { EmptyMessage } from './empty-message.js'
