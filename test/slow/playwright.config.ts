// The same browser and builds as the end-to-end tests, for the specs in this directory.
export { default } from "../e2e/playwright.config"
