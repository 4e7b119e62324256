import { onDemand } from '../../lib';

const { component, load } = onDemand(() => import('./parts'));

export const DonutChart = component('DonutChart');
export const Sparkline = component('Sparkline');
export const TrendChart = component('TrendChart');
export const loadCharts = load;
