export { SettingsView } from './ui/SettingsView';
