export { type Bar, BarChart, type BarPart } from './BarChart/BarChart';
export type { Axis, ColumnMark } from './Columns/Columns';
export { DayCalendar, type DayValue } from './DayCalendar/DayCalendar';
export { Donut, type Slice } from './Donut/Donut';
export { DotChart } from './DotChart/DotChart';
export type { LegendItem } from './Legend/Legend';
export { type Line, LineChart } from './LineChart/LineChart';
export type { Mark } from './mark';
export { type OutcomeMark, OutcomeStrip } from './OutcomeStrip/OutcomeStrip';
export { SignLegend } from './OutcomeStrip/SignLegend';
export type { Sign } from './OutcomeStrip/signs';
export {
  periodName,
  RangeControl,
  usePeriodName,
} from './RangeControl/RangeControl';
export { Pills } from './Pills/Pills';
export { RankedRow } from './RankedRow/RankedRow';
