export { Title } from './title.js'
