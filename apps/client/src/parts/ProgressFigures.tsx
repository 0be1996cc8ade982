import { formatMean, formatNumber, formatValue, type Progress } from '@iep/domain';
import { Figures } from './Figures';

/** The unit is left to the chart and the captions around it, where it need not be repeated. */
export function ProgressFigures({
  progress: { aim, summary },
  minutes,
}: {
  progress: Progress;
  minutes?: number;
}) {
  const scale = { measure: aim.measure, unit: null };
  const shown = (value: number | null | undefined) =>
    typeof value === 'number' ? formatValue(scale, value) : null;
  const essentials = {
    Baseline: shown(aim.baseline),
    Target: shown(aim.target),
    Latest: shown(summary.latest?.value),
  };
  if (minutes === undefined) return <Figures figures={essentials} />;
  return (
    <Figures
      figures={{
        ...essentials,
        Mean: summary.mean === null ? null : formatMean(scale, summary.mean, summary.scored),
        Entries: formatNumber(summary.count),
        'SDI minutes': formatNumber(minutes),
      }}
    />
  );
}
