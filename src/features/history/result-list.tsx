import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseWallClockTime } from '../../core/model/dates';
import { PRACTICE_TOOL_LABELS } from '../../core/model/practice-day';
import { formatDateTime } from '../../core/text/dates';
import { useSettings } from '../../live/storage/use-settings';
import { useTodayKey } from '../../live/use-today-key';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import type { ResultEntry } from './result-kinds';

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 30;

function ResultRow({ result, today }: { result: ResultEntry; today: Date }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { headline, detail } = result.describeResult(useSettings().naming);
  const dateText = formatDateTime(parseWallClockTime(result.date), today);

  function confirmDelete(): void {
    setIsConfirming(false);
    result.deleteResult();
  }

  return (
    <Row role="listitem" gap="xs" style={[styles.row, { borderColor: useColors().line }]}>
      <Column flex={1} gap="none" accessible>
        <Text variant="label">{headline}</Text>
        <Text variant="caption" color="textMuted">
          {PRACTICE_TOOL_LABELS[result.tool]} · {detail}
        </Text>
        <Text variant="caption" color="textMuted">
          {dateText}
        </Text>
      </Column>
      <IconButton
        label={`Delete ${headline}, ${dateText}`}
        icon={Trash}
        color="textMuted"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this result?"
          message={`${headline} (${dateText}) will be removed from your history and your bests. Your practice minutes stay.`}
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

export function ResultList({ results }: { results: ResultEntry[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const today = parseWallClockTime(useTodayKey());
  if (results.length === 0) return null;
  return (
    <>
      <View role="list">
        {results.slice(0, visibleCount).map((result) => (
          <ResultRow key={result.id} result={result} today={today} />
        ))}
      </View>
      {results.length > visibleCount && (
        <Button
          label="Show more"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, borderTopWidth: 1 },
});
