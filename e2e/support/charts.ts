/** A chart is drawn before the script for its gestures arrives. */
export const untilScrubbable = (chart) => chart.locator('[style*="touch-action: pan-y"]').waitFor();
