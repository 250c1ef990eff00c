import { memo, type ReactNode, useState } from 'react';

import { formatLongMonth } from '../../core/history/calendar';
import { PRACTICE_TOOL_LABELS, type PracticeTool } from '../../core/model/practice-day';
import { Card } from '../../ui/card';
import { ChipGroup } from '../../ui/chip-group';
import { Text } from '../../ui/text';
import type { HistoryMonth } from './month-query';
import { RESULT_KINDS } from './result-kinds';
import { ResultList } from './result-list';

export const ResultsCard = memo(function ResultsCard({
  month: { monthKey, results },
}: {
  month: HistoryMonth;
}): ReactNode {
  const [chosenTool, setChosenTool] = useState<PracticeTool | null>(null);
  const tools = RESULT_KINDS.map(({ tool }) => tool).filter((tool) =>
    results.some((result) => result.tool === tool),
  );
  // The chosen tool may have no results in this month.
  const filterTool = tools.find((tool) => tool === chosenTool) ?? null;
  const options = [
    { value: null, label: 'All' },
    ...tools.map((tool) => ({ value: tool, label: PRACTICE_TOOL_LABELS[tool] })),
  ];

  return (
    <Card title={`Results in ${formatLongMonth(monthKey)}`}>
      {tools.length > 1 && (
        <ChipGroup label="Exercise" options={options} value={filterTool} onChange={setChosenTool} />
      )}
      {results.length === 0 && (
        <Text color="textMuted">
          None in this month. Sing an exercise on the Voice tab, or use the calendar’s arrows to see
          another month.
        </Text>
      )}
      <ResultList
        key={`${monthKey}/${filterTool}`}
        results={results.filter(({ tool }) => filterTool === null || tool === filterTool)}
      />
    </Card>
  );
});
