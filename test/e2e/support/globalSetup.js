export { exportBrowserBuild as default } from './browserBuild.js';
