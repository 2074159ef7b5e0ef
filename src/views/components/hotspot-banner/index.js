export { HotspotBanner } from './hotspot-banner.js'
