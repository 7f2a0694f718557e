export { AxisLabel } from './AxisLabel/AxisLabel';
export { type Bar, BarChart, type BarPart } from './BarChart';
export { ChartCard } from './ChartCard/ChartCard';
export type { Axis, ColumnMark } from './Columns';
export { DayCalendar, type DayValue } from './DayCalendar/DayCalendar';
export {
  type DivergingBar,
  DivergingBars,
} from './DivergingBars/DivergingBars';
export { Donut, type Slice } from './Donut/Donut';
export { DotChart } from './DotChart';
export type { LegendItem } from './Legend/Legend';
export { type Line, LineChart } from './LineChart';
export { type Mark, usePicked } from './mark';
export { markTargets } from './MarkTarget/MarkTarget';
export { NearestTarget } from './MarkTarget/NearestTarget';
export { circlePath, linePath, type Point } from './paths';
export { ratingColor } from './ratingColor';
export { Readout } from './Readout/Readout';
export { type Drawing, Surface } from './Surface/Surface';
export { OutcomeStrip } from './OutcomeStrip/OutcomeStrip';
export { SignLegend } from './OutcomeStrip/SignLegend';
export type { Sign } from './OutcomeStrip/signs';
export { periodName, RangeControl } from './RangeControl/RangeControl';
export { RankedRow } from './RankedRow/RankedRow';
export { SpanChart } from './SpanChart';
export { TimeDots } from './TimeDots/TimeDots';
export { TrendBars } from './TrendBars';
export { SplitBar, type SplitPart } from './SplitBar/SplitBar';
export { type YearCell, YearGrid } from './YearGrid';
