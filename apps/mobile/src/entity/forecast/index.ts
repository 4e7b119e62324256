export { useForecast } from './model/useForecast';
export { useRoundLira } from './model/useRoundLira';
export { Assumptions } from './ui/Assumptions';
export { HabitSwitch } from './ui/HabitSwitch';
