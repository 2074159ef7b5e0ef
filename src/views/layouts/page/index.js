export { HEAD_HEIGHT, Page } from './page.js'
