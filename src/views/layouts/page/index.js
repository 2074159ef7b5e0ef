export { Page } from './page.js'
