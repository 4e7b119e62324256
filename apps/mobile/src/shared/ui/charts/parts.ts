export { DonutChart } from 'react-native-chart-kit/v2';
export { Sparkline } from '../Sparkline';
export { TrendChart } from '../TrendChart';
