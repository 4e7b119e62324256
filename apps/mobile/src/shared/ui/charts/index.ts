// The parts built on the chart libraries, which a browser fetches after the launch.
export { DonutChart, Sparkline, TrendChart } from './parts';

export async function loadCharts() {}
