export { TabLayout as default } from '~/view/shell';
